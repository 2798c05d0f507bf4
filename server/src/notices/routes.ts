import type { Routes } from '../http/routes';

export const registerNoticeRoutes: Routes = () => undefined;
