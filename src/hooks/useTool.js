import {useNavigation} from '@react-navigation/native';
import {TOOLS} from '../constants/tools';
import useAttempt from './useAttempt';

/**
 * The params of the ToolWarning and PasswordEntry routes.
 *
 * @typedef {object} ToolParams
 * @property {'erase' | 'lock' | 'setPwd' | 'removePwd'} operation
 * @property {string | null} [expectedUid] The only tag that the tool accepts.
 * @property {string} [tagName] What the screens call that tag.
 * @property {'wholeTag' | 'writesOnly'} [scope] The initial scope of a new password.
 */

/**
 * Runs one of TOOLS, and leaves the screen when its Done sheet closes.
 * Render `attempt` with ToolSheet.
 *
 * @param {ToolParams} params
 */
export default function useTool({operation, expectedUid, tagName}) {
  const navigation = useNavigation();
  const attempt = useAttempt({onSuccessClose: navigation.goBack});
  const tool = TOOLS[operation];

  const startJob = (job, request) =>
    attempt.startJob({...job, tagName}, request);

  /** `password` is the new one if the job sets a password, else the current one. */
  function startTool({password, scope} = {}) {
    const job = tool.createJob({expectedUid, password, scope});
    startJob(job, job.newPassword ? {} : {password});
  }

  return {
    tool,
    startTool,
    // A sheet is drawn outside the navigator, so its views cannot navigate.
    attempt: {...attempt, startJob, replaceScreen: navigation.replace},
  };
}
