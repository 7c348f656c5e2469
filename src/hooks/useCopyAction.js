import {showSuccessToast} from '../actions/toast';
import useServices from './useServices';

export default function useCopyAction() {
  const {actions} = useServices();
  return function copyText(text) {
    actions.copyText(text);
    showSuccessToast('已复制');
  };
}
