import type { ReactElement } from 'react';
import { Platform, Share } from 'react-native';
import { accountApi } from '../../../state/api/account';
import { useAppSelector } from '../../../state/hooks';
import { invitationPath } from '../../../utils/contract/api/account';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SubmitButton } from '../../ui/SubmitButton';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';

export function InviteScreen(): ReactElement {
  const server = useAppSelector(({ session }) => session.server);
  const isOpen = accountApi.useNoticesQuery().data?.by_invitation === false;
  const [invite, { data }] = accountApi.useInviteMutation();
  const link = data && server + invitationPath(data.code);
  const make = useAction(() => invite().unwrap(), true);
  const share = useAction((message: string) => Share.share({ message }));
  return (
    <Screen
      title="Invite a collector"
      footer={<SubmitButton label={data ? 'Make another' : 'Make an invitation'} action={make} />}
    >
      <Text tone="muted">
        An invitation lets one person sign up, within seven days. It is shown only once.
      </Text>
      {isOpen && <Notice text="Sign-up on this server is open at present, so nobody needs one." />}
      {link && (
        <Card>
          <Text selectable variant="title" tone="accentText">
            {data.code}
          </Text>
          <Text selectable variant="small">
            {link}
          </Text>
          {Platform.OS !== 'web' && (
            <Button label="Share the link" onPress={() => share.run(link)} />
          )}
        </Card>
      )}
    </Screen>
  );
}
