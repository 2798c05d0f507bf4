// A browser has no tile service that we may call.
export { SiteDrawing as MapSurface } from './SiteDrawing';
