import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { conductApi } from '../../../state/api/conduct';
import { useMe } from '../../../state/hooks';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { useOverlays } from '../../ui/Overlays';
import { useAction } from '../../ui/useAction';

const QUESTION = {
  title: 'Block this collector?',
  text: 'It ends any friendship and follows, and hides each of you from the other. They are not told. You can unblock them in Settings.',
  action: 'Block',
};

export function SafetyButtons({ userId }: { userId: string }): ReactElement | null {
  const navigation = useNavigation();
  const { confirm, toast } = useOverlays();
  const [sendBlock] = conductApi.useBlockMutation();
  const block = useAction(async () => {
    if (!(await confirm(QUESTION))) return;
    await sendBlock(userId).unwrap();
    toast('Blocked');
    navigation.goBack();
  });
  if (userId === useMe().id) return null;
  return (
    <Row gap={12}>
      <Button
        kind="quiet"
        label="Report"
        onPress={() => navigation.navigate('Report', { target_type: 'user', target_id: userId })}
      />
      <Button kind="quiet" label="Block" onPress={block.run} />
    </Row>
  );
}
