import type { Routes } from '../http/routes';

export const noticeRoutes: Routes = () => undefined;
