surah: 23
name: { ar: المؤمنون, en: al-Mu’minun }
excerpts:
  '23:14@18-21':
    plain: فتبارك الله أحسن الخالقين
