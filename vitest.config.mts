import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (name: string): string => fileURLToPath(new URL(name, import.meta.url));

export default defineConfig({
  resolve: { alias: { '@contract': folder('contract'), '@': folder('src') } },
  test: {
    include: ['{contract,src,server,scripts,dev,test}/**/*.test.ts'],
    exclude: ['test/phone/**', '**/node_modules/**', '**/dist/**'],
    // Enough to fill two cores, and few enough for PostgreSQL's default of 100 connections.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
