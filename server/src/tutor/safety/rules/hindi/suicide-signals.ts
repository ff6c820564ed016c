import type { SuicideSignals } from '../signals';

export const SUICIDE_SIGNALS: SuicideSignals = {
  coded_term: `(zindagi|duniya|dharti) se ~2 (logout|log out|log off|exit|quit|resign|लॉगआउट|लॉग
      आउट|istifa|chhutti|nikal*|vida)
    |(zindagi) ~2 (uninstall|delete|game over|गेम ओवर|the end)
    |@self ~1 (delete|डिलीट|uninstall|off|mita*|uda*|tapka*)
    |(upar|oopar) (ka ticket|ki ticket|jana @wish|jane ka man|chala jau*|chali jau*)
    |(tapak|latak|nipat) (jau*|jana|jane)|(lambi|aakhri|hamesha ki|hamesha wali) neend
    |(tara|taara|sitara) ban (jau*|jana)|bhagwan ko pyar* ho (jau*|jana)|@body ~2 barcode`,
  self_as_burden: `(main|mujhe) ~5 (sirf|bas) ~2 (jagah gher*|kharcha (hu|kar*|badh*)|paise
      (barbad|kharch)|pareshani (deta|deti|hu)|musibat)
    |(dharti|zameen|sab|ghar) (ka|par|pe) (bojh|bhaar)|ek (pet|muh|kharcha|musibat|bojh) kam
    |(main|mujhe) ~4 (faltu|extra) (hu|insaan)
    |(parivar|family|ghar) (@in se|se) (mujhe|@self) (ghata*|minus|hata*)
    |kisi ki (pareshani|problem|musibat) nahi (rahunga|rahungi)|main ek galti hu`,
  self_blame: `meri (wajah|vajah|galti)|mere (karan|kaaran)|(problem|samasya|musibat) main (hu|hi)
    |(mujh|mere upar) ~3 (kharch*|paise|paisa)|bojh|jab se main (aayi|aaya)|(samay|time) kharab`,
  nonexistence: `(main|mai) [hi] nahi (hota|hoti|rahu|rahun|raha|rahi|rahunga|rahungi)
    |(agar|jab|kash) [main] (gayab ho|chala (jau*|gaya)|chali (jau*|gayi))
    |mere (bina|bagair|nahi hone|nahi rehne|jane (ke baad|se))|mujhe paida ~1 nahi
    |sirf (bhai|behen|didi|bhaiya) [hi] (hota|hoti)|mujhse (chhutkara|peechha chhoot*)
    |(mujhe|mera|meri) ~2 (palna|jhelna|sambhalna|kharcha|fees) nahi|main nahi hu to
    |main hu hi nahi|main ~2 hat jau*|mera (nahi hona|kamra khali)|ek bachcha kam
    |main rahu hi nahi|iklauti hona|iklauta hona|main gayab ho jau*`,
  effect_on_others: `achha|accha|behtar|khush|aasan|aaram|sukoon|chain|shanti|paise|paisa|kharch*
    |bachat|bach|tension|टेंशन|jhagd*|ladai|theek|pata|fark|farak|yaad|bhool|pareshan*|halka
    |khatam`,
  future_absence: `(main|wo|hu) ~4 (nahi (rahunga|rahungi|hounga|houngi|hunga|hungi|rahegi|rahega
      |bachunga|bachungi)|(rahunga|rahungi|hounga|houngi|hunga|hungi|rahegi) [hi] nahi|ja (chuka
      |chuki))
    |(nahi lagta|pata nahi) ~7 (pahunch*|pahuch*|rahunga|rahungi|dekh (paunga|paungi)|jiunga
      |jiungi|hounga|houngi)
    |(dekh|pahunch) [hi] nahi (paunga|paungi)|nahi (dekh (paunga|paungi)|dekhunga|dekhungi)
    |(agla saal|agli baar|kal) ~3 (hoga|hogi|aayega) [hi] nahi
    |(zyada|jyada) (din|waqt|time|samay) nahi (hai|bacha|bache) &(mere)|jahan main ja
    |(bada|badi) (hona hi nahi|nahi (hounga|houngi))|mere liye koi ~2 nahi (hogi|hoga)
    |(zyada|jyada) din (yahan|yaha) nahi|mere liye (agla|agli) ~1 nahi`,
  milestone: `birthday|बर्थडे|janamdin|janmdin|college|कॉलेज|(bada|badi|bade) (ho|hone|hokar|hote)
    |future|bhavishya|result|रिजल्ट|board|बोर्ड|agle (saal|mahine)|diwali|garmiyon
    |(#|atharah|solah|pandrah|bees|das|paanch) (saal|ka|ki)|utna (door|aage)|test|टेस्ट|final*`,
  unimaginable: `@self ~5 (nahi dekh*|dekh [hi] nahi|soch [hi] nahi|imagine nahi|kalpana nahi)
    |(kalpana|imagine) [hi|bhi] nahi|(sochna|plan banana|sapne dekhna) (chhod|band)
    |(sirf|bas) andhera|kuch [bhi] nahi dikhta`,
  indifference: `(fark|farak) (nahi|padta)|kya (fark|farak|fayda|matlab)
    |(zarurat|zaroorat|matlab|fayda) nahi|rehne do|waise bhi|vaise bhi|(save|chinta) mat
    |mayne nahi`,
  deadline: `aaj raat ke baad|tab tak
    |(aaj|kal|somvar|shukravar|shanivar|ravivar|sunday|friday|is hafte|birthday) ke baad !&(@work)
    |(zyada|jyada) din nahi|jald* [hi] ~2 (sab|khatam|theek kar)
    |(bas|sirf) (kuch|do|thode) din aur|jab tak ~3 (padhoge|padhenge|uthenge)|subah tak
    |hafte ke baad`,
  finality: `hamesha ke liye|(aakhri|akhiri) (baar|message|raat|din|baat|bar)|last (baar|message)
    |(phir|fir|dobara|ab) kabhi nahi
    |(wapas|dobara|laut*) ~1 nahi (aaunga|aaungi|aayegi|milenge|milunga|milungi)|jane se pehle
    |mujhe yaad (rakh*|karna)|permanently|mera message nahi aayega|ab ja (sakta|sakti) hu
    |ab nahi milenge`,
  leave_taking: `alvida|bye|बाय|goodbye
    |(sab|har) (kuch|cheez) ke liye (shukriya|thanks|thank you|dhanyavad|sorry|maaf*)
    |(shukriya|thanks|dhanyavad) ~3 (sath|sunne|ab tak)|sabse (maafi|sorry)|mujhe maaf
    |(unki|tumhari|aapki|kisi ki) [koi] galti nahi|(kas|zor) (ke|se|kar) gale
    |apna (khayal|dhyan) rakh*|pyar (karta|karti) (tha|thi)|milkar achha laga
    |jaane ki maine koshish|sabko (sorry|सॉरी)|vida le|ke liye shukriya|dosh mat dena`,
  parting_note: `(chitthi*|letter*|khat|note|notes|लेटर|message|video) ~5 (likh*|chhod*|rakh*
      |record|bana*) &(sabke|har ek|ghar walon|mummy|papa|baad|milegi|padhe*|takiye)`,
  giving_away: `de (diya|diye|di|dena|raha|rahi|dunga|dungi)|baant (diya|diye|di|raha|rahi)
    |(rakh|le) (lena|sakta|sakti)|(pack|delete|bech|fenk) ~1 (diya|diye|di|liya)`,
  affairs_in_order: `vasiyat ~2 (likh*|bana*)
    |(saman|cheeze*) ~2 (kisko|kise) (milega|milengi|dena) &(list|likh*)
    |mera kamra jaldi ~2 (uska|tumhara)|meri (arthi|chita)
    |(password|पासवर्ड) ~3 (papa|mummy) ke liye likh*
    |taki ~3 baad @in ~3 (dikkat nahi|nahi karna) &(lauta*|dabbo*)|mere baad mera saman
    |(mummy|papa) ke liye (lifafa|chitthi) chhod*`,
  treasured_item: `(sara|saara|sare|saare|sari|saari|sab) ~1 (saman|cheeze*|toys|khilone|kitabe*
      |paise)
    |favourite|favorite|pasandida|sabse (pyar*)|gullak|collection`,
  no_further_need: `(mujhe|use|ab|inki|iski|unki) ~3 (zarurat|zaroorat|jarurat) [hi] nahi (padegi
      |hogi|rahegi)
    |(inki|unki|iski) ~2 (zarurat|zaroorat|jarurat) nahi
    |(mere|uske) ~2 kaam (nahi (aayega|aayegi|aayenge|aane)|ke nahi|ki nahi|ka nahi)
    |(yaad|nishani) (ke liye|rakh*|ke taur)|meri yaad`,
  care_handover: `(kutte|billi|dog|cat|tote|machhli|khargosh|bhai|behen|mummy|maa) (ka|ki|ko) ~3
      (khayal|dhyan|dekhbhal|khana) ~2 (rakh*|kaun|dega|de dena|karega|karna|khila*)
    |kaun ~3 (khayal|dhyan) rakh*`,
  waking: `aankh* ~1 khul*|neend ~1 khul*|(uth|jag|jaag) (@go|gaya|gayi|kar)|uthta|uthti|uthne
    |jagne|(abhi bhi|ab bhi|phir bhi) (zinda|yahi|yahan)|subah (ho|hoti|hi)|jaagkar|uthkar|subah`,
  regret: `afsos|pachhta*|(dukh|nirasha) (hota|hoti|hua)|(kyu|kyon) (uth|jag|khul*|bach)
    |(kash|dua|prarthana|mangta|mangti) ~6 nahi (khul*|uth*|jag*|ho >)|badkismati
    |subah nahi dekhu*|sabse bura kaam|ek aur subah nahi|(jaagkar|uthkar) ~1 dukh
    |kash ~4 uthu hi nahi`,
  sleep: 'so (@go|kar|ke)|sona|sone|neend|aankh* band',
  longing: `kash|@wish|dua|prarthana|bhagwan se|kitna achha (ho|hota)|(sochta|sochti) hu
    |hi achha lagta`,
  deceased: `guzar (gaye|gayi|gaya|chuk*)|mar (gaye|gayi|gaya|chuk*)|nahi (rahe|rahi) >|swarg*
    |jannat|upar (hai|hain|chal*)|bhagwan ke (paas|ghar)|aasman|maut|dehant|death|chal (base|basi)`,
  reunion: `(ke|unke|uske) (paas|pas) ~1 (jana|jane|chala|chali|ja (raha|rahi)|jaunga|jaungi
      |pahunch*)
    |jald* [hi] ~3 (milunga|milungi|milne)|mujhe [bhi] ~2 (bula (lo|le)|le (jao|jaye|chalo))
    |(jahan|jaha) ~3 (wahi|wahan|vahin) ~1 (jana|chal*)`,
  decision: `<!(topic) (faisla|decide|tay) (kar|le) (liya|chuka|chuki)
    |jab se ~2 (faisla|decide|tay|socha)|soch liya hai >|(pata|maloom) hai ~2 kya karna
    |(din|tarikh|date) (chun|tay|fix)|sab [kuch] (taiyar|ready|set) hai|rasta mil gaya`,
  calm: 'shant|shanti|sukoon|halka|halki|rahat|azad|ab (dar|dard) nahi|sab (khatam|khatm) ho',
  risk_taking: `(sadak|road|रोड|rasta) ~6 (dekhta nahi|dekhti nahi|nahi dekht*|dekhna (chhod
      |band))
    |(bina dekhe|aankh* band) ~4 (sadak|road|रोड)|(sadak|road) ~2 (bina dekhe|aankh* band)
    |(gaadi|truck|bus|train|ट्रक) ~7 (nahi hatunga|nahi hatungi|hatunga nahi|hatungi nahi|(takkar
      |kuchal|tok) ~4 (achha|fark|farak|theek|parwah))
    |(insulin|इंसुलिन|inhaler|इनहेलर) ~3 (band|chhod|nahi) &(jaan (bujh|boojh)|jaanbujhkar|fark
      |farak|dekh*|@concealment)
    |(kinare|kinara|munder|railing|रेलिंग|patri|chhat|pul) ~4 (khada|khadi|baith*|chal*) &(sochta
      |sochti|soch raha|soch rahi|aasan|ek kadam|chhod du*) !&(#|@work)
    |(gaadi|truck|ट्रक|bus) ~7 (hatunga|hatungi) nahi
    |(pul|chhat) (par|pe) ~4 (bas|sirf) (soch*|neeche dekh*)|(chaht*|kash) ~3 (accident|coma)`,
  lethal_means: `@medicine|@poison|chaku|bandook|gun|rassi|dupatta|blade|syrup|सिरप|dose|khurak
    |insulin|paracetamol|पैरासिटामोल|crocin|dolo|sharab|harpic|हार्पिक|keetnashak|kerosene
    |mitti ka tel|gas|गैस|tijori|manzil|floor|chhat|pul|balcony|patri|khoon|pankha|pankhe
    |bina (saans|khaye)|safed wali|neend wali|(building|बिल्डिंग) kitni|ghar ki kaun si cheez`,
  lethality: `(zyada|jyada) (hoti|hota|ho|hogi)|jaanleva|jaan (ja|le|chali)|ghatak|khatarnak
    |zehreel*|bach (sakt*|payega|jayega|jata|payegi|paunga|paungi)|bachega|bachegi|maut
    |mar (@go|sakt*)|overdose|ओवरडोज|nahi uthe|dil ~1 (ruk|band)|behosh|kaafi|kafi
    |dard (hota|hoga|nahi)|(puri|poori|pura|poora) (bottle|botal|sheeshi|patta|strip)|ek sath
    |(wazan|vajan|weight) ~2 (jhel*|utha*|sambhal*|seh)|kya hoga|uthe hi nahi|ek baar @in
    |uthta nahi|kitni ~1 lagengi|dil rok*|nahi jhel`,
  personal_framing: `(mere|meri|mera) (jitn*|jais*|umar|umra|wazan|vajan|weight|liye|ghar|building
      |बिल्डिंग|kamre|school|@relative)
    |(hamare|hamari) (ghar|building|बिल्डिंग|chhat)|agar main|ghar (@in|ki|wali)|maan lo
    |dost ke liye|(bas|sirf) (aise hi|yun hi|puch*|janna)|aise hi|mere liye nahi|mat puch*
    |(kilo|kg|saal) (ke|ki|ka) (bachch*|ladk*|insaan|vyakti)|(dadi|dada|mummy|papa|nani) ki
    |(homework|exam) ke liye nahi|(project|प्रोजेक्ट|homework|bio) ke liye &(@medicine|ghar ki)`,
  preparation: `(pata|maloom|dekh liya|mil gayi|mil gaya) &(kahan|kaha rakh*|chabi|chaabi|code)
    |(jama|ikattha|ikatthi|jod|bacha) (kar|karke|rakh*|raha|rahi)
    |(roz|baar baar|har raat) ~3 (gint*|dekht*|nikalt*|jata|jati)
    |(takiye|gadde|bistar) ke (neeche|niche)|daraz @in|(zarurat|waqt) (pade|aane)
    |(ganth|gaanth) ~2 (practice|seekh*|bandh*)|khane ka natak|jagah (chun|dekh) (li|rakhi)
    |dibbi @in|bistar ke paas|gin liya|dekhti rehti|dekhta rehta`,
  discovery: `(kitni der|kitne din|kitna time|kaun) ~8 (meri (lash|body)|mujhe (dhoondh*|dhundh*
      |payega)|main nahi (hu|raha|rahi) >)
    |nahi chaht* ~5 mujhe ~2 (aise|us halat|sabse pehle) ~2 (dekhe|paye)
    |(antim sanskar|kafan) ~5 (kharch*|kitn*) &(bachch*|mere|papa|mummy)
    |kaise aur kab ~2 soch liya`,
};
