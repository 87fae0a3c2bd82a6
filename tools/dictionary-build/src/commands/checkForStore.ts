/** Xcode and Gradle run this before a release build. */
import { DICTIONARY_FILE } from '@fudemichi/sqlite/node';
import { runCommand } from '../refusal';
import { checkForStore } from '../storeCheck';

runCommand(async () => {
  const phrases = await checkForStore(DICTIONARY_FILE);
  console.log(`The dictionary is whole, with ${phrases.toLocaleString('en')} phrases.`);
});
