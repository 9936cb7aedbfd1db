import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { type GpxPreview, useRoutePreview } from '../../hooks/stages/useRoutePreview';
import type { RouteOption } from '../../services/api/types';
import type { PickedFile } from '../../services/device';
import { suggestStageName } from './stageDefaults';

export type ImportedRoute = GpxPreview & {
  routeIndex: number;
  route: RouteOption;
  isReversed: boolean;
};

export type RouteImport = {
  /** Stays as it is when a later file is refused, or none of its routes is chosen. */
  importedRoute: ImportedRoute | null;
  /** A file with several routes, while the user chooses one. */
  choice: GpxPreview | null;
  /** The name of the file that the server is reading. */
  pendingFileName: string | null;
  error: Error | null;
  pickFile: () => Promise<void>;
  retryUpload: () => void;
  setChoice: (preview: GpxPreview | null) => void;
  selectRoute: (preview: GpxPreview, routeIndex: number) => void;
  setIsReversed: (isReversed: boolean) => void;
};

export function useRouteImport(onImport: (suggestedName: string) => void): RouteImport {
  const { filePicker } = useServices().device;
  const [importedRoute, setImportedRoute] = useState<ImportedRoute | null>(null);
  const [choice, setChoice] = useState<GpxPreview | null>(null);
  const [pickerError, setPickerError] = useState<Error | null>(null);

  function selectRoute({ file, routes }: GpxPreview, routeIndex: number): void {
    const route = routes[routeIndex];
    if (!route) return;
    setChoice(null);
    setImportedRoute({ file, routes, routeIndex, route, isReversed: false });
    onImport(suggestStageName(route.name, file.name));
  }

  const upload = useRoutePreview((preview) =>
    preview.routes.length === 1 ? selectRoute(preview, 0) : setChoice(preview),
  );

  function uploadFile(file: PickedFile | null | undefined): void {
    if (!file) return;
    setPickerError(null);
    upload.mutate(file);
  }

  return {
    importedRoute,
    choice,
    pendingFileName: upload.isPending ? upload.variables.name : null,
    error: pickerError ?? upload.error,
    pickFile: () => filePicker.pickFile().then(uploadFile, setPickerError),
    retryUpload: () => uploadFile(upload.variables),
    setChoice,
    selectRoute,
    setIsReversed: (isReversed) => setImportedRoute((route) => route && { ...route, isReversed }),
  };
}
