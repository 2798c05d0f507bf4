import { describeDatabaseOutage } from './database-outage-suite';

describeDatabaseOutage('refusing');
