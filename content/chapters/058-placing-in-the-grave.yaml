id: 58
title:
  ar: الدعاء عند إدخال الميت القبر
  en: Placing the dead in the grave
topics: [sickness]
keywords:
  ar: [الدفن, عند الدفن, إنزال الميت, اللحد, وضع الميت في قبره, دفن الجنازة]
  en: [burial, burying, lowering the body, interment, laying to rest]
  latin: [dafn, dafan ki dua, tadfeen, qabr, qabar mein utarne ki dua, lahd]
entries:
  - number: 163
    sources: [Abu Dawud 3213]
    items:
      - id: 1631
        text: >-
          بِسْمِ اللَّهِ، وَعَلَى سُنَّةِ رَسُولِ اللَّهِ.
        meaning: >-
          In the name of Allah, and following the way of the Messenger of Allah.
