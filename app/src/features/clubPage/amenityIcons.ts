import type { Amenity } from '@padel/core/domain/clubPage.ts';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Baby from 'lucide-react-native/icons/baby';
import Coffee from 'lucide-react-native/icons/coffee';
import Heater from 'lucide-react-native/icons/heater';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Wifi from 'lucide-react-native/icons/wifi';
import type { IconComponent } from '../../ui/Icon';

export const AMENITY_ICONS: Record<Amenity, IconComponent> = {
  parking: SquareParking,
  changingRooms: Shirt,
  showers: ShowerHead,
  lockers: LockKeyhole,
  cafe: Coffee,
  shop: ShoppingBag,
  wifi: Wifi,
  lighting: Lightbulb,
  heating: Heater,
  playground: Baby,
  stepFreeAccess: Accessibility,
};
