import type { Generated } from 'kysely';
import type { Vcr } from '../../../src/utils/contract/vcr';
import type { WithDefaults } from '../tables';

declare module '../tables' {
  interface Tables {
    vcrs: WithDefaults<Vcr> & { owner_id: Generated<string>; created_at: Generated<string> };
  }
}
