import useConfirmation from './useConfirmation';
import useServices from './useServices';

/** Returns a function that explains a denied permission and offers Settings. */
export default function usePermissionGuidance() {
  const {actions} = useServices();
  const confirmAction = useConfirmation();

  return async function showPermissionGuidance(permissionName) {
    const shouldOpen = await confirmAction({
      title: `需要${permissionName}权限`,
      description: `请在系统设置中允许橙签使用${permissionName}，再回来重试。`,
      confirmLabel: '去设置',
    });
    if (shouldOpen) {
      actions.openAppSettings();
    }
  };
}
