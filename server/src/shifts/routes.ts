import type { Routes } from '../http/routes';

export const shiftRoutes: Routes = () => undefined;
