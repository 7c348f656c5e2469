import {createPhone, startApp} from '../../support/app';

test('a launch deletes the backup that was exported before it', async () => {
  const phone = await createPhone();
  const {File, Paths} = phone.libraries.fileSystem;
  new File(Paths.cache, 'chengqian-backup-2027-01-10.json').write('{}');

  await startApp(phone);

  expect(Paths.cache.list()).toEqual([]);
});
