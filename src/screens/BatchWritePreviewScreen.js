import WritePreview from '../components/writeSetup/WritePreview';

/** The params are a table's `{source, mapping, destination}`. */
export default function BatchWritePreviewScreen({route}) {
  return <WritePreview {...route.params} />;
}
