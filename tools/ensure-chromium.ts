import { findChromium, installChromium } from './chromium';

if (!findChromium()) installChromium();
