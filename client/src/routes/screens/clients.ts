import { AdjustCreditsScreen } from '../../screens/clients/AdjustCreditsScreen';
import { ClientScreen } from '../../screens/clients/ClientScreen';
import { ClientPassScreen } from '../../screens/clients/ClientPassScreen';
import { ClientsScreen } from '../../screens/clients/ClientsScreen';
import { EndedPassesScreen } from '../../screens/clients/EndedPassesScreen';
import { GrantByEmailScreen } from '../../screens/clients/GrantByEmailScreen';
import { GrantToClientScreen } from '../../screens/clients/GrantToClientScreen';
import type { Screens } from '../params';
import type { ClientParams } from '../params/clients';

export const clientScreens: Screens<ClientParams> = {
  Clients: ClientsScreen,
  Client: ClientScreen,
  EndedPasses: EndedPassesScreen,
  ClientPass: ClientPassScreen,
  AdjustCredits: AdjustCreditsScreen,
  GrantToClient: GrantToClientScreen,
  GrantByEmail: GrantByEmailScreen,
};
