import { registerApp } from "@/registerApp";
import { createDeviceServices } from "@/services/deviceServices";

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error("EXPO_PUBLIC_API_URL was not set at build time");

registerApp(createDeviceServices(apiUrl));
