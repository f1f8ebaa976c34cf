import type { ImportSource } from '../../services/apiTypes';

export type ImportRoutes = {
  ImportSource: undefined;
  ImportInput: { source: ImportSource };
  ImportJob: { importId: string };
  UnrankedQueue: undefined;
};
