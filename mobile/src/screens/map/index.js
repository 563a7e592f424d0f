import { FamilyMap } from './FamilyMap';
import { RouteViewer } from './route/RouteViewer';
import { SpotEditor } from './spots/SpotEditor';
import { Spots } from './spots/Spots';

export const area = {
  tabs: [{ name: 'Map', component: FamilyMap, path: 'map', icon: 'map', labelKey: 'map.tab' }],
  screens: [
    { name: 'Spots', component: Spots, path: 'spots' },
    { name: 'SpotEditor', component: SpotEditor, path: 'spots/edit' },
    { name: 'RouteViewer', component: RouteViewer, path: 'route' },
  ],
};
