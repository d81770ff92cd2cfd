import type { PartnerFilters } from '@atobanashi/contract/features/experiences';
import { makeAutoObservable, observableRef } from 'mobx';

export type Measure = 'satisfaction' | 'metAgain' | 'trouble';

/** What the comparison shows. It outlives the screen, which closes when a figure is opened on Home. */
export class ComparisonStore {
  filters: PartnerFilters = {};
  measure: Measure = 'satisfaction';

  constructor() {
    makeAutoObservable(this, { filters: observableRef }, { autoBind: true });
  }

  setFilters(filters: PartnerFilters): void {
    this.filters = filters;
  }

  setMeasure(measure: Measure): void {
    this.measure = measure;
  }
}
