import {parseSync, traverse} from '@babel/core';
import {createDevice} from '../dev/device';
import {createStandIns} from '../dev/standIns';
import {readProjectFile} from './support/projectFiles';

// The preview and the tests each supply their own implementation of these.
const STORAGE_LIBRARY_NAMES = ['settingsStore', 'sqlite'];

/** Parses index.js, whose imports throw without their native code. */
function listLibraryProperties() {
  let properties;
  traverse(parseSync(readProjectFile('index.js'), {filename: 'index.js'}), {
    VariableDeclarator({node}) {
      if (node.id.name === 'libraries') {
        properties = node.init.properties;
      }
    },
  });
  return properties;
}

test('index.js and dev/standIns.js supply the same libraries', () => {
  const libraryNames = listLibraryProperties().map(({key}) => key.name);
  const standInNames = Object.keys(createStandIns(createDevice()));

  expect([...standInNames, ...STORAGE_LIBRARY_NAMES].sort()).toEqual(
    libraryNames.sort(),
  );
});

test('a stand-in has each member that index.js picks from its library', () => {
  const standIns = createStandIns(createDevice());

  const memberPaths = listLibraryProperties()
    .filter(({value}) => value.type === 'ObjectExpression')
    .flatMap(({key, value}) =>
      value.properties.map(member => `${key.name}.${member.key.name}`),
    );

  expect(memberPaths).toContain('crypto.createHash');
  memberPaths.forEach(path => expect(standIns).toHaveProperty(path));
});
