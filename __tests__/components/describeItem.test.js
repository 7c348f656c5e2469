import {describeItem} from '../../src/components/batch/describeItem';
import {describeFailure} from '../../src/constants/nfcFailures';

test.each(['configLocked', 'readOnly', 'authFailed'])(
  'a row skipped for %s has the title of the failure sheet',
  code => {
    const {title} = describeFailure({error: {code}, job: {operation: 'write'}});
    const item = {index: 0, status: 'skipped', problem: code};

    expect(
      describeItem({mode: 'update'}, item, {isActive: false}).caption,
    ).toBe(`已跳过：${title}`);
  },
);
