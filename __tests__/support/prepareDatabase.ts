import { testDatabase } from './databases';

/** Makes the template, or the server-wide role, before workers would race to. */
export default async function prepareDatabase() {
  await (await testDatabase()).close();
}
