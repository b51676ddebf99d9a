import { readdirSync } from 'node:fs';

const PLATFORM = /\.(android|ios|native|web)(?=\.tsx?$)/;
const files = ['components', 'services'].flatMap((folder) =>
  readdirSync(folder, { recursive: true }).map((file) => `${folder}/${file}`),
);

// Metro tries every `.ts` name before any `.tsx`, so `a.ts` would silently hide `a.android.tsx`.
test.each(files.filter((file) => PLATFORM.test(file)))('%s has its twin’s extension', (file) => {
  expect(files).toContain(file.replace(PLATFORM, ''));
});
