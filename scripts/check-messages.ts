// Fails when a message in the source has no Arabic translation, extracted or not.
import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';

async function findUntranslatedMessages(): Promise<string[]> {
  const faults: string[] = [];
  for (const catalogue of await getCatalogs(getConfig())) {
    const sourceMessages = await catalogue.collect();
    if (!sourceMessages) throw new Error(`Failed to extract the messages of ${catalogue.path}`);
    const translations = await catalogue.read('ar');
    for (const [id, { message }] of Object.entries(sourceMessages)) {
      if (!translations?.[id]?.translation)
        faults.push(`${catalogue.getFilename('ar')}: "${message}"`);
    }
  }
  return faults;
}

void findUntranslatedMessages().then((faults) => {
  if (faults.length === 0) return;
  console.error(['Run `npm run messages`, then translate:', ...faults].join('\n'));
  process.exitCode = 1;
});
