import type {NativeServices} from '@nativeModules/NativeServices';
import {createServiceContext} from './createServiceContext';

export const [NativeServicesProvider, useNativeServices] =
  createServiceContext<NativeServices>('NativeServices');
