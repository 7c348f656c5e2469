import {
  createDetailsTemplate,
  createTemplate,
  omitSecretDetails,
} from '../../../src/batch/writeSetup';

const createMapping = (wifiSources, detailSources) => ({
  templates: [createTemplate('wifi', wifiSources)],
  details: createDetailsTemplate(detailSources),
  placeholderColumnIndex: 2,
});

const PASSWORD_COLUMN = {columnIndexes: {password: 2}};
const PASSWORD_PLACEHOLDER = {values: {password: 'hotel{n}'}};

test.each([
  [PASSWORD_COLUMN, {columnIndexes: {note: 2}}],
  [PASSWORD_COLUMN, {columnIndexes: {name: 2}}],
  [PASSWORD_COLUMN, {values: {name: '{n}'}}],
  [PASSWORD_PLACEHOLDER, {columnIndexes: {note: 2}}],
  [PASSWORD_PLACEHOLDER, {values: {name: '{n}'}}],
])('the password %j is taken out of the details %j', (wifi, details) => {
  expect(omitSecretDetails(createMapping(wifi, details)).details).toEqual(
    createDetailsTemplate(),
  );
});

test('the name keeps another column', () => {
  const mapping = createMapping(PASSWORD_COLUMN, {
    columnIndexes: {name: 0, note: 2},
  });

  expect(omitSecretDetails(mapping).details.columnIndexes).toEqual({name: 0});
});

test('a number that is also in the network name stays the name', () => {
  const mapping = createMapping(
    {values: {ssid: 'Room{n}', password: 'hotel{n}'}},
    {values: {name: '{n}'}},
  );

  expect(omitSecretDetails(mapping)).toEqual(mapping);
});

test('a note that the user set to the password column stays', () => {
  const mapping = createMapping(PASSWORD_COLUMN, {columnIndexes: {note: 2}});

  expect(omitSecretDetails(mapping, mapping)).toEqual(mapping);
});
