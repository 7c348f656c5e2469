import AppCard from '../base/AppCard';
import ListCard from '../base/ListCard';
import NumberedStep from '../base/NumberedStep';
import SectionLabel from '../base/SectionLabel';
import HelpRow from './HelpRow';

/** A HelpSection of src/constants/helpTopics.js. `action` is as in SectionLabel. */
export default function HelpSection({section, action, hasReader}) {
  const {heading, rows, isNumbered} = section;
  return (
    <>
      <SectionLabel action={action}>{heading}</SectionLabel>
      {isNumbered ? (
        <AppCard>
          {rows.map((row, index) => (
            <NumberedStep key={row.title} number={index + 1} {...row} />
          ))}
        </AppCard>
      ) : (
        <ListCard>
          {rows.map(row => (
            <HelpRow key={row.title} row={row} hasReader={hasReader} />
          ))}
        </ListCard>
      )}
    </>
  );
}
