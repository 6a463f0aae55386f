// SEED
import type { Rule } from '@/core/rules/rule';
import { defineStore } from './store';

export const rulesStore = defineStore(() => ({ rules: [] as Rule[] }));
