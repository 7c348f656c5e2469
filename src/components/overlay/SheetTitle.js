import AppText from '../base/AppText';

export default function SheetTitle({children}) {
  return (
    <AppText variant="heading" role="heading" align="center">
      {children}
    </AppText>
  );
}
