// SEED
import { SAMPLE_DATA_SET } from '@/dev/data-set';
import { startApp } from '@/runtime/start';

startApp({ dataSet: process.env.EXPO_PUBLIC_DATA_SET ?? SAMPLE_DATA_SET });
