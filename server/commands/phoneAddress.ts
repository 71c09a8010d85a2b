import { type NetworkInterfaceInfo, networkInterfaces } from 'node:os';
import { renderUnicodeCompact } from 'uqr';
import type { Config } from '../config';

const ONLY_HERE =
  'For a phone on your Wi-Fi, start it with HOST=0.0.0.0. It then prints a code to scan.';
const NO_NETWORK = 'This machine is on no network that a phone could reach.';
const LIGHT_ON_DARK = ['\x1b[97;40m', '\x1b[0m'];

// Made by containers, virtual machines and VPNs.
const VIRTUAL = /^(docker|br-|veth|virbr|vmnet|vbox|bridge|utun|tun|tailscale|wg|zt)/;

type Interfaces = NodeJS.Dict<NetworkInterfaceInfo[]>;

/** This machine's addresses, the likeliest to be on the Wi-Fi first. */
function ownAddresses(interfaces: Interfaces): string[] {
  return Object.entries(interfaces)
    .sort(([a], [b]) => Number(VIRTUAL.test(a)) - Number(VIRTUAL.test(b)))
    .flatMap(([, addresses]) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function qrCode(text: string): string {
  const lines = renderUnicodeCompact(text, { border: 2 }).split('\n');
  return lines.map((line) => (process.stdout.isTTY ? LIGHT_ON_DARK.join(line) : line)).join('\n');
}

/** How to reach, from a phone, a server that is bound to this address and port. */
export function phoneDirections(
  { publicUrl }: Pick<Config, 'publicUrl'>,
  { address, port }: { address: string; port: number },
  interfaces: Interfaces = networkInterfaces(),
): string {
  if (!publicUrl && /^(127\.|::1$)/.test(address)) return ONLY_HERE;
  const hosts = ['0.0.0.0', '::'].includes(address)
    ? ownAddresses(interfaces)
    : [address.includes(':') ? `[${address}]` : address];
  const origins = publicUrl ? [publicUrl] : hosts.map((host) => `http://${host}:${port}`);
  const [first, ...others] = origins.map((origin) => `${origin}/app/`);
  if (!first) return NO_NETWORK;
  const otherwise = others.length > 0 ? `\nIf that does not open, try ${others.join(' or ')}` : '';
  return `On a phone, open ${first} or point its camera at this code:\n${qrCode(first)}${otherwise}`;
}
