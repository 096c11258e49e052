import type { Place } from '@/domain/routing/place';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { recentPlacesFormat } from '@/lib/storage/formats/routing';
import type { PersistedState } from '@/lib/storage/PersistedState';
import type { ReadableStore } from '@/lib/utils/store';

const MAX_RECENT_PLACE_COUNT = 12;

/** The places that the user chose from search results, newest first. They are stored only on the phone. */
export class RecentPlacesStore implements SessionService {
  private readonly state: PersistedState<Place[]>;
  readonly store: ReadableStore<Place[]>;

  constructor({ storage }: Pick<SessionContext, 'storage'>) {
    this.state = storage.openState(recentPlacesFormat, []);
    this.store = this.state.store;
  }

  start(): Promise<void> {
    return this.state.loadValue();
  }

  addPlace(place: Place): Promise<void> {
    return this.state.updateValue((places) =>
      [place, ...places.filter(({ id }) => id !== place.id)].slice(0, MAX_RECENT_PLACE_COUNT),
    );
  }

  replacePlaces(places: Place[]): Promise<void> {
    return this.state.updateValue(() => places);
  }
}
