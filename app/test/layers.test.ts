import { spawnSync } from 'node:child_process';
import path from 'node:path';

const REFUSED = [
  ['app/src/state/a.ts', "import '@/views/home';"],
  ['app/src/state/a.ts', "export * from '../hooks/b';"],
  ['app/src/views/a.tsx', "export { App } from '@/root/app';"],
  ['app/src/helpers/a/b.ts', "void import('@/state/c');"],
  ['app/src/helpers/a/b.ts', "import type { C } from './../../state/c';"],
  ['app/src/helpers/a/b.ts', "import '../../../../server/src/main';"],
  ['app/src/root/a.tsx', "import '@tithe/server/b';"],
  ['app/src/root/a.tsx', "import '@expo/vector-icons';"],
  ['app/src/views/a.tsx', "import '../../test/doubles/b';"],
  ['ledger/src/a.ts', "import 'fs';"],
  ['ledger/src/a.ts', "import '@react-navigation/native';"],
  ['ledger/src/a.ts', "import '../../app/src/b';"],
  ['server/src/a.ts', "import '../../app/src/b';"],
];
const ALLOWED = [
  ['app/src/views/a.tsx', "import '@/state/b';"],
  ['app/src/state/a.ts', "import '@tithe/ledger/money';"],
  ['ledger/src/forms/a.ts', "import '../money'; import 'zod';"],
];

// In a process of its own, because ESLint loads its settings with `import()`.
const LINT = `
  const eslint = new (require('eslint').ESLint)();
  const lint = async ([filePath, code]) => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    return messages.some(({ ruleId }) => ruleId === 'no-restricted-syntax');
  };
  Promise.all(JSON.parse(process.argv[1]).map(lint)).then((all) => console.log(JSON.stringify(all)));
`;

test('ESLint refuses an import against the layers, and no other', () => {
  const cases = [...REFUSED, ...ALLOWED];
  const options = { cwd: path.join(__dirname, '../..'), encoding: 'utf8' } as const;
  const { stdout } = spawnSync(process.execPath, ['-e', LINT, JSON.stringify(cases)], options);
  const refused = JSON.parse(stdout);
  expect(cases.filter((_, index) => refused[index])).toEqual(REFUSED);
});
