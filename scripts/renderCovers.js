// Renders each background of assets/scenes/backgrounds.js to assets/scenes/covers/<theme>.webp.
const fs = require('node:fs')
const path = require('node:path')
const { chromium } = require('@playwright/test')
const { backgrounds } = require('../assets/scenes/backgrounds')
const { use: { launchOptions } } = require('../playwright.config')

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'scenes', 'covers')
const SCALE = 2

/** Runs in the page, and returns a data URL. */
async function renderSvg ([svg, scale]) {
  const image = Object.assign(document.createElement('img'), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` })
  await image.decode()
  const canvas = Object.assign(document.createElement('canvas'), { width: image.width * scale, height: image.height * scale })
  canvas.getContext('2d').drawImage(image, 0, 0, canvas.width, canvas.height)
  return canvas.toDataURL('image/webp', 0.95)
}

async function renderCovers () {
  const browser = await chromium.launch(launchOptions)
  const page = await browser.newPage()
  for (const [theme, svg] of Object.entries(backgrounds)) {
    const dataUrl = await page.evaluate(renderSvg, [svg, SCALE])
    fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${theme}.webp`), dataUrl.split(',')[1], 'base64')
  }
  await browser.close()
}

renderCovers()
