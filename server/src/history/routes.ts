import type { Routes } from '../http/routes';

export const registerHistoryRoutes: Routes = () => undefined;
