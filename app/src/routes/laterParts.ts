export { Artwork } from "../components/marks/Artwork";
export { AlarmsScreen } from "../screens/Alarms/AlarmsScreen";
export { AssetsScreen } from "../screens/Assets/AssetsScreen";
export { ConverterScreen } from "../screens/Converter/ConverterScreen";
export { FavoritesList } from "../screens/Markets/components/FavoritesList";
export { TickerTape } from "../screens/Markets/components/TickerTape";
export { MoreScreen } from "../screens/More/MoreScreen";
