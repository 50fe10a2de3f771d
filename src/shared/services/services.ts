import type {AxiosAdapter} from 'axios';
import type {ComponentType, PropsWithChildren} from 'react';
import type {Clock} from '@domain/time';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {BarcodeCameraProps, ImagePicker, PhotoCameraProps} from './camera';
import type {Connectivity} from './connectivity';
import type {DateTimePickerProps} from './dateTimePicker';
import type {Files} from './files';
import type {LinkService} from './links';
import type {LocationService} from './location';
import type {MapViewProps} from './mapView';
import type {MotionSensors} from './motionSensors';
import type {Permissions} from './permissions';
import type {PowerService} from './power';
import type {Sharing} from './sharing';
import type {SpeechRecognition} from './speechRecognition';
import type {SpeechSynthesis} from './speechSynthesis';
import type {KeyValueStorage, SecureStorage} from './storage';
import type {SystemService} from './system';

/** Everything that the app needs from its platform. Each entry point supplies an implementation. */
export interface Services {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  clock: Clock;
  connectivity: Connectivity;
  files: Files;
  imagePicker: ImagePicker;
  links: LinkService;
  location: LocationService;
  motionSensors: MotionSensors;
  permissions: Permissions;
  power: PowerService;
  secureStorage: SecureStorage;
  sharing: Sharing;
  speechRecognition: SpeechRecognition;
  speechSynthesis: SpeechSynthesis;
  storage: KeyValueStorage;
  system: SystemService;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  /** Opens when it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  MapView: ComponentType<MapViewProps>;
  PhotoCamera: ComponentType<PhotoCameraProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
}

export const [ServicesProvider, useServices] = createRequiredContext<Services>('Services');
