import { SAMPLE_DATA_SET } from '@/dev/data-set';
import { launch } from './launch';
import { createSampleServer } from './sample-server';

await launch(SAMPLE_DATA_SET, createSampleServer);
