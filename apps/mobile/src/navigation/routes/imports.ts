import type { ImportSource } from '../../services/apiTypes';

export type ImportRoutes = {
  ImportSource: undefined;
  /** With `isNameList`, the screen takes typed names instead of the source's link or file. */
  ImportInput: { source: ImportSource; isNameList?: boolean };
  ImportJob: { importId: string };
  UnrankedQueue: undefined;
};
