import { registerRootComponent } from 'expo';
import { createRoot } from '@/app/create-root';
import { createDeviceServices } from '@/device/device-services';
import { defineLocationTask } from '@/device/location-task';
import { launch } from '@/state/app';

// A launch for background fixes mounts no component, so both happen here.
defineLocationTask();
const launched = launch(createDeviceServices());

registerRootComponent(createRoot(launched));
