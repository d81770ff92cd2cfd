import { getDistanceMeters } from '@atobanashi/contract/features/geography';
import type { SpotCategory } from '@atobanashi/contract/features/spots';
import { makeAutoObservable, observableRef } from 'mobx';
import type { LocationResult } from '../../../platform/location';
import type { MapCamera } from '../../../platform/map';

const TOKYO_STATION: MapCamera = { lat: 35.681236, lng: 139.767125, zoom: 13 };

/** Held in memory only, because both `camera` and `location` can reveal the member's position. */
export class MapStore {
  camera = TOKYO_STATION;
  category: SpotCategory | undefined;
  /** Undefined until the system has answered. */
  location: LocationResult | undefined;

  constructor() {
    makeAutoObservable(
      this,
      { camera: observableRef, location: observableRef },
      { autoBind: true },
    );
  }

  get isAtDefaultCenter(): boolean {
    return getDistanceMeters(this.camera, TOKYO_STATION) < 10;
  }

  setCamera(camera: MapCamera): void {
    this.camera = camera;
  }

  setCategory(category: SpotCategory | undefined): void {
    this.category = category;
  }

  setLocation(location: LocationResult): void {
    this.location = location;
  }
}
