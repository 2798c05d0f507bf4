import type { Routes } from '../http/routes';

export const bookingRoutes: Routes = () => undefined;
