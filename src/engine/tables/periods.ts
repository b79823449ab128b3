// Each export is one period. Exporting a JSON file here registers it; see docs/tables.md.
export { default as from202402 } from './2024-02.json';
export { default as from202501 } from './2025-01.json';
export { default as from202505 } from './2025-05.json';
export { default as from202601 } from './2026-01.json';
