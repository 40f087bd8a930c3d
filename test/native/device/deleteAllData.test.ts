import { statSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import {
  createInspection,
  generateReport,
  pressButton,
  renderPhoneApp,
  WAIT_OPTIONS,
  waitForPhoto,
} from '../support/phoneApp';
import { listFiles } from '../support/projectFiles';
import { sandbox } from '../support/sandbox';

function listSandboxFiles() {
  return Object.values(sandbox)
    .flatMap((directory) => listFiles(directory, /./))
    .filter((filePath) => statSync(filePath).isFile());
}

test('Delete all data leaves no file in any private directory', async () => {
  await renderPhoneApp();
  await createInspection('Blue hatchback');
  await pressButton('Capture');
  await waitForPhoto();
  await generateReport();
  await pressButton('View reports');
  expect(listSandboxFiles()).not.toEqual([]);

  await pressButton('Settings');
  await pressButton('Delete all data');
  await fireEvent.changeText(
    screen.getByLabelText('Type DELETE to confirm'),
    'DELETE',
  );
  await pressButton('Delete everything');
  await screen.findByText('All data deleted', {}, WAIT_OPTIONS);

  expect(listSandboxFiles()).toEqual([]);
});
