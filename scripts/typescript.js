// Loaded with `node --import`. Unlike `--import tsx`, it also reaches worker threads.
import { register } from 'tsx/esm/api';

register();
