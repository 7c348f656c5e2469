import {StyleSheet, View} from 'react-native';
import {useWatch} from 'react-hook-form';
import {GAP, SCREEN_PADDING} from '../../constants/theme';
import ListCard from '../base/ListCard';
import Notice from '../base/Notice';
import SwitchRow from '../base/SwitchRow';
import FormFields from '../form/FormFields';

// By the code of a RowProblem that the user can accept.
const ACCEPTANCE_SWITCHES = {
  repeated: {title: '重复的也写入', caption: '几个标签本来就该一样时打开'},
  spaces: {title: '带空格的也写入', caption: '开头和结尾的空格会原样写入'},
  footer: {title: '像合计或说明的也写入', caption: '这些行确实是标签时打开'},
  oversized: {title: '过大的也写入', caption: '需要比 NTAG216 更大的标签'},
};

/** `options` is the result of useWriteOptions, and `preview` of useWritePreview. */
export default function WriteOptions({options, preview}) {
  const {control, passwordFields, hasPassword} = options;
  const scope = useWatch({control, name: 'scope'});
  const hasProblem = code =>
    preview.items.some(({problems}) =>
      problems.some(problem => problem.code === code),
    );
  return (
    <ListCard>
      {Object.keys(ACCEPTANCE_SWITCHES)
        .filter(hasProblem)
        .map(code => (
          <SwitchRow
            key={code}
            {...ACCEPTANCE_SWITCHES[code]}
            value={preview.acceptedCodes.includes(code)}
            onChange={isAccepted => preview.setAccepted(code, isAccepted)}
          />
        ))}
      <SwitchRow
        title="设置密码"
        caption={
          scope === 'wholeTag'
            ? '没有密码就不能读写'
            : '防止他人改写，仍可照常读取'
        }
        value={hasPassword}
        onChange={options.setHasPassword}
      />
      {hasPassword && (
        <View style={styles.passwordForm}>
          <FormFields control={control} fields={passwordFields} />
          <Notice text="橙签不保存密码，忘记后无法找回。" />
        </View>
      )}
      <SwitchRow
        title="覆盖已有内容"
        caption="关闭时会逐个询问"
        value={options.shouldOverwrite}
        onChange={options.setShouldOverwrite}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  passwordForm: {gap: GAP, padding: SCREEN_PADDING},
});
