import { invitationPath, type UserRef } from '../../src/utils/contract/api/account';
import { counted } from '../../src/utils/contract/common/phrases';
import type { Operator } from '../db/operator';
import { emailKey } from '../features/accounts/passwords';
import { newCode } from '../features/accounts/tokens';
import { OperatorError } from '../operatorError';

type Act = (operator: Operator, user: UserRef) => Promise<string>;

const bySql =
  (statement: string, outcome: string): Act =>
  async ({ query }, { id, username }) => {
    await query(statement, [id]);
    return `${username} ${outcome}.`;
  };

const ACTS = {
  'add moderator': bySql(
    'update users set is_moderator = true where id = $1',
    'is now a moderator',
  ),
  'remove moderator': bySql(
    'update users set is_moderator = false where id = $1',
    'is no longer a moderator',
  ),
  suspend: bySql(`select private.suspend($1, 'Ask the operator of this server.')`, 'is suspended'),
  restore: bySql(
    `select private.undo(d) from decisions d
     where person_id = $1 and action = 'user_suspend' and taken_back_at is null`,
    'is not suspended now',
  ),
  async describe({ query }, { id, username }) {
    const [account] = await query<{ email: string; tapes: number }>(
      'select email, (select count(*) from shelved_copies where owner_id = $1) as tapes from private.credentials where user_id = $1',
      [id],
    );
    return `${username} (${account?.email}), with ${counted(account?.tapes ?? 0, 'tape')}`;
  },
  delete: bySql('select private.delete_user($1)', 'has been deleted'),
  async 'reset password'({ query }, { id, username }) {
    const { code, hash } = newCode();
    await query('select private.issue_reset_code($1, $2)', [id, hash]);
    return `One-time code for ${username}, good for 24 hours:\n${code}`;
  },
} satisfies Record<string, Act>;

export type UserAct = keyof typeof ACTS;

/** `who` is a username or an e-mail address. */
export async function actOnUser(operator: Operator, act: UserAct, who: string): Promise<string> {
  const [user] = await operator.query<UserRef>(
    `select id, username from users
     where username_key = $1 or id = (select user_id from private.credentials where email_key = $1)`,
    [emailKey(who.trim())],
  );
  if (!user)
    throw new OperatorError(
      `There is no user ${who.includes('@') ? 'with the address' : 'named'} ${who}.`,
    );
  return ACTS[act](operator, user);
}

export async function listModerators({ query }: Operator): Promise<string> {
  const rows = await query('select username from users where is_moderator order by username_key');
  return rows.map((row) => row.username).join('\n') || 'There are no moderators.';
}

export async function listUsers({ query }: Operator): Promise<string> {
  const rows = await query(`
    select concat_ws(
      E'\\t', username, email, created_at::date,
      coalesce(copies, 0) || case copies when 1 then ' copy' else ' copies' end,
      case when is_moderator then 'moderator' end, case when suspension_note is not null then 'suspended' end
    ) as line
    from users join private.credentials on user_id = id left join private.usage using (user_id)
    order by username_key`);
  return rows.map((row) => row.line).join('\n') || 'There are no users.';
}

export async function invite({ query }: Operator): Promise<string> {
  const { code, hash } = newCode();
  await query('select private.issue_invitation($1)', [hash]);
  return `For one person, within 7 days. Send the code, or your server’s address with ${invitationPath(code)}\n${code}`;
}
