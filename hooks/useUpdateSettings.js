import { useWrite } from './useWrite';

const updateSettings = (app, changes) => app.settings.update(changes);

export const useUpdateSettings = (options) => useWrite(updateSettings, options);
