import type { Routes } from '../http/routes';

export const timesheetRoutes: Routes = () => undefined;
