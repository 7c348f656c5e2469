import ListCard from '../components/base/ListCard';
import ListRow from '../components/base/ListRow';
import ScreenLayout from '../components/base/ScreenLayout';
import SectionLabel from '../components/base/SectionLabel';
import {ROUTES} from '../constants/routes';
import {TOOLS} from '../constants/tools';

export default function ToolsScreen({navigation}) {
  return (
    <ScreenLayout>
      <SectionLabel>每项操作都会先说明风险，完成后自动核对</SectionLabel>
      <ListCard>
        {Object.entries(TOOLS).map(([operation, tool]) => (
          <ListRow
            key={operation}
            icon={tool.icon}
            color={tool.color}
            title={tool.title}
            caption={tool.caption}
            onPress={() => navigation.navigate(ROUTES.toolWarning, {operation})}
          />
        ))}
      </ListCard>
    </ScreenLayout>
  );
}
