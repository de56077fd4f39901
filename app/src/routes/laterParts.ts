export { Artwork } from "../components/marks/Artwork";
export { Routes } from "./Routes";
