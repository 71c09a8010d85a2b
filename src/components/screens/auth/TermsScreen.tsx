import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { accountApi } from '../../../state/api/account';
import { namesOf } from '../../../utils/contract/fields/fieldTable';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { Text } from '../../ui/Text';

const PARTS = { contact: 'Contact', rules: 'Community rules', terms: 'Terms', privacy: 'Privacy' };

export function TermsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen title="Terms and privacy">
      <Loaded result={accountApi.useNoticesQuery()}>
        {(texts) =>
          namesOf(PARTS).map((part) => (
            <Section key={part} title={PARTS[part]}>
              <Text selectable>{texts[part] ?? 'Whoever runs this server has given none.'}</Text>
            </Section>
          ))
        }
      </Loaded>
      <Button label="Done" onPress={() => navigation.goBack()} />
    </Screen>
  );
}
