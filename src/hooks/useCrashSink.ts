import type {CrashSink} from '@nativeModules/CrashSink';
import {createServiceContext} from './createServiceContext';

export const [CrashSinkProvider, useCrashSink] =
  createServiceContext<CrashSink>('CrashSink');
