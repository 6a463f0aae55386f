// SEED
import { OFFICIAL_DATA_SET } from '@/core/data-set';
import { startApp } from '@/runtime/start';

startApp({ dataSet: OFFICIAL_DATA_SET });
