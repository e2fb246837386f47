import { baseApi as api } from "../baseApi";
export const addTagTypes = [
  "me",
  "press",
  "auth",
  "basemap",
  "categories",
  "championship",
  "events",
  "competitors",
  "registrations",
  "logistics",
  "schedule",
  "stages",
  "routes",
  "health",
  "series",
  "gallery",
  "media",
  "news",
  "packs",
  "payments",
  "replay",
  "results",
  "console",
  "route-previews",
  "sos",
  "splits",
  "timing",
  "start_lists",
  "streams",
  "trackers",
  "positions",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      requestDeletion: build.mutation<
        RequestDeletionApiResponse,
        RequestDeletionApiArg
      >({
        query: () => ({ url: `/me/deletion`, method: "POST" }),
        invalidatesTags: ["me"],
      }),
      cancelDeletion: build.mutation<
        CancelDeletionApiResponse,
        CancelDeletionApiArg
      >({
        query: () => ({ url: `/me/deletion`, method: "DELETE" }),
        invalidatesTags: ["me"],
      }),
      getMyPressRequest: build.query<
        GetMyPressRequestApiResponse,
        GetMyPressRequestApiArg
      >({
        query: () => ({ url: `/me/press-request` }),
        providesTags: ["press"],
      }),
      requestPressAccess: build.mutation<
        RequestPressAccessApiResponse,
        RequestPressAccessApiArg
      >({
        query: (queryArg) => ({
          url: `/me/press-request`,
          method: "POST",
          body: queryArg.pressRequestCreate,
        }),
        invalidatesTags: ["press"],
      }),
      listPressRequests: build.query<
        ListPressRequestsApiResponse,
        ListPressRequestsApiArg
      >({
        query: () => ({ url: `/press-requests` }),
        providesTags: ["press"],
      }),
      getPressCounts: build.query<
        GetPressCountsApiResponse,
        GetPressCountsApiArg
      >({
        query: () => ({ url: `/press-request-counts` }),
        providesTags: ["press"],
      }),
      approvePressRequest: build.mutation<
        ApprovePressRequestApiResponse,
        ApprovePressRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/press-requests/${encodeURIComponent(String(queryArg.requestId))}/approve`,
          method: "POST",
          body: queryArg.pressDecision,
        }),
        invalidatesTags: ["press"],
      }),
      rejectPressRequest: build.mutation<
        RejectPressRequestApiResponse,
        RejectPressRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/press-requests/${encodeURIComponent(String(queryArg.requestId))}/reject`,
          method: "POST",
          body: queryArg.pressDecision,
        }),
        invalidatesTags: ["press"],
      }),
      revokePressAccess: build.mutation<
        RevokePressAccessApiResponse,
        RevokePressAccessApiArg
      >({
        query: (queryArg) => ({
          url: `/press-requests/${encodeURIComponent(String(queryArg.requestId))}/revoke`,
          method: "POST",
          body: queryArg.pressDecision,
        }),
        invalidatesTags: ["press"],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/request`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.codeVerification,
        }),
        invalidatesTags: ["auth"],
      }),
      refreshSession: build.mutation<
        RefreshSessionApiResponse,
        RefreshSessionApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/refresh`,
          method: "POST",
          body: queryArg.refreshRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: (queryArg) => ({
          url: `/auth/sign-out`,
          method: "POST",
          body: queryArg.refreshRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["me"],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.userUpdate,
        }),
        invalidatesTags: ["me"],
      }),
      getBasemap: build.query<GetBasemapApiResponse, GetBasemapApiArg>({
        query: () => ({ url: `/basemap` }),
        providesTags: ["basemap"],
      }),
      getBasemapTile: build.query<
        GetBasemapTileApiResponse,
        GetBasemapTileApiArg
      >({
        query: (queryArg) => ({
          url: `/basemap/tiles/${encodeURIComponent(String(queryArg.z))}/${encodeURIComponent(String(queryArg.x))}/${encodeURIComponent(String(queryArg.y))}`,
        }),
        providesTags: ["basemap"],
      }),
      listCategories: build.query<
        ListCategoriesApiResponse,
        ListCategoriesApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/categories`,
        }),
        providesTags: ["categories"],
      }),
      createCategory: build.mutation<
        CreateCategoryApiResponse,
        CreateCategoryApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/categories`,
          method: "POST",
          body: queryArg.categoryCreate,
        }),
        invalidatesTags: ["categories"],
      }),
      updateCategory: build.mutation<
        UpdateCategoryApiResponse,
        UpdateCategoryApiArg
      >({
        query: (queryArg) => ({
          url: `/categories/${encodeURIComponent(String(queryArg.categoryId))}`,
          method: "PATCH",
          body: queryArg.categoryUpdate,
        }),
        invalidatesTags: ["categories"],
      }),
      deleteCategory: build.mutation<
        DeleteCategoryApiResponse,
        DeleteCategoryApiArg
      >({
        query: (queryArg) => ({
          url: `/categories/${encodeURIComponent(String(queryArg.categoryId))}`,
          method: "DELETE",
          params: {
            version: queryArg.version,
          },
        }),
        invalidatesTags: ["categories"],
      }),
      getPointsTable: build.query<
        GetPointsTableApiResponse,
        GetPointsTableApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/points-table`,
        }),
        providesTags: ["championship"],
      }),
      savePointsTable: build.mutation<
        SavePointsTableApiResponse,
        SavePointsTableApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/points-table`,
          method: "PUT",
          body: queryArg.pointsTableWrite,
        }),
        invalidatesTags: ["championship"],
      }),
      getSeriesStandings: build.query<
        GetSeriesStandingsApiResponse,
        GetSeriesStandingsApiArg
      >({
        query: (queryArg) => ({
          url: `/series/${encodeURIComponent(String(queryArg.seriesId))}/standings`,
        }),
        providesTags: ["championship", "events"],
      }),
      getEventStandings: build.query<
        GetEventStandingsApiResponse,
        GetEventStandingsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/standings`,
        }),
        providesTags: ["championship", "events"],
      }),
      exportStandings: build.query<
        ExportStandingsApiResponse,
        ExportStandingsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/standings/export`,
          params: {
            format: queryArg.format,
          },
        }),
        providesTags: ["championship"],
      }),
      listCompetitors: build.query<
        ListCompetitorsApiResponse,
        ListCompetitorsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/competitors`,
        }),
        providesTags: ["competitors"],
      }),
      createCompetitor: build.mutation<
        CreateCompetitorApiResponse,
        CreateCompetitorApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/competitors`,
          method: "POST",
          body: queryArg.competitorCreate,
        }),
        invalidatesTags: ["competitors"],
      }),
      getCompetitor: build.query<GetCompetitorApiResponse, GetCompetitorApiArg>(
        {
          query: (queryArg) => ({
            url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}`,
          }),
          providesTags: ["competitors"],
        },
      ),
      updateCompetitor: build.mutation<
        UpdateCompetitorApiResponse,
        UpdateCompetitorApiArg
      >({
        query: (queryArg) => ({
          url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}`,
          method: "PATCH",
          body: queryArg.competitorUpdate,
        }),
        invalidatesTags: ["competitors"],
      }),
      deleteCompetitor: build.mutation<
        DeleteCompetitorApiResponse,
        DeleteCompetitorApiArg
      >({
        query: (queryArg) => ({
          url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}`,
          method: "DELETE",
          params: {
            version: queryArg.version,
          },
        }),
        invalidatesTags: ["competitors"],
      }),
      importCompetitors: build.mutation<
        ImportCompetitorsApiResponse,
        ImportCompetitorsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/competitors/import`,
          method: "POST",
          body: queryArg.bodyImportCompetitors,
          params: {
            dryRun: queryArg.dryRun,
          },
        }),
        invalidatesTags: ["competitors", "categories"],
      }),
      exportCompetitors: build.query<
        ExportCompetitorsApiResponse,
        ExportCompetitorsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/competitors/export`,
        }),
        providesTags: ["competitors"],
      }),
      listWaitingCounts: build.query<
        ListWaitingCountsApiResponse,
        ListWaitingCountsApiArg
      >({
        query: () => ({ url: `/console/waiting` }),
        providesTags: ["registrations"],
      }),
      getConsoleSummary: build.query<
        GetConsoleSummaryApiResponse,
        GetConsoleSummaryApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/console`,
        }),
        providesTags: [
          "events",
          "categories",
          "logistics",
          "schedule",
          "stages",
          "routes",
        ],
      }),
      checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      checkReadiness: build.query<
        CheckReadinessApiResponse,
        CheckReadinessApiArg
      >({
        query: () => ({ url: `/ready` }),
        providesTags: ["health"],
      }),
      listEvents: build.query<ListEventsApiResponse, ListEventsApiArg>({
        query: () => ({ url: `/events` }),
        providesTags: ["events", "series", "stages", "routes", "competitors"],
      }),
      createEvent: build.mutation<CreateEventApiResponse, CreateEventApiArg>({
        query: (queryArg) => ({
          url: `/events`,
          method: "POST",
          body: queryArg.eventCreate,
        }),
        invalidatesTags: ["events"],
      }),
      getEvent: build.query<GetEventApiResponse, GetEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}`,
        }),
        providesTags: ["events", "series", "stages", "routes", "competitors"],
      }),
      updateEvent: build.mutation<UpdateEventApiResponse, UpdateEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}`,
          method: "PATCH",
          body: queryArg.eventUpdate,
        }),
        invalidatesTags: ["events"],
      }),
      deleteEvent: build.mutation<DeleteEventApiResponse, DeleteEventApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}`,
          method: "DELETE",
          params: {
            version: queryArg.version,
          },
        }),
        invalidatesTags: ["events"],
      }),
      listPhotoAlbums: build.query<
        ListPhotoAlbumsApiResponse,
        ListPhotoAlbumsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/photo-albums`,
        }),
        providesTags: ["gallery", "stages"],
      }),
      listPhotos: build.query<ListPhotosApiResponse, ListPhotosApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/photos`,
          params: {
            stageId: queryArg.stageId,
            offset: queryArg.offset,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["gallery", "stages"],
      }),
      createPhoto: build.mutation<CreatePhotoApiResponse, CreatePhotoApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/photos`,
          method: "POST",
          body: queryArg.photoCreate,
        }),
        invalidatesTags: ["gallery"],
      }),
      getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.photoId))}`,
        }),
        providesTags: ["gallery"],
      }),
      updatePhoto: build.mutation<UpdatePhotoApiResponse, UpdatePhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.photoId))}`,
          method: "PATCH",
          body: queryArg.photoUpdate,
        }),
        invalidatesTags: ["gallery"],
      }),
      deletePhoto: build.mutation<DeletePhotoApiResponse, DeletePhotoApiArg>({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.photoId))}`,
          method: "DELETE",
          params: {
            version: queryArg.version,
          },
        }),
        invalidatesTags: ["gallery"],
      }),
      downloadPhotoOriginal: build.query<
        DownloadPhotoOriginalApiResponse,
        DownloadPhotoOriginalApiArg
      >({
        query: (queryArg) => ({
          url: `/photos/${encodeURIComponent(String(queryArg.photoId))}/original`,
        }),
        providesTags: ["gallery"],
      }),
      listLogisticsOptions: build.query<
        ListLogisticsOptionsApiResponse,
        ListLogisticsOptionsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/logistics-options`,
        }),
        providesTags: ["logistics"],
      }),
      createLogisticsOption: build.mutation<
        CreateLogisticsOptionApiResponse,
        CreateLogisticsOptionApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/logistics-options`,
          method: "POST",
          body: queryArg.logisticsOptionCreate,
        }),
        invalidatesTags: ["logistics"],
      }),
      updateLogisticsOption: build.mutation<
        UpdateLogisticsOptionApiResponse,
        UpdateLogisticsOptionApiArg
      >({
        query: (queryArg) => ({
          url: `/logistics-options/${encodeURIComponent(String(queryArg.optionId))}`,
          method: "PATCH",
          body: queryArg.logisticsOptionUpdate,
        }),
        invalidatesTags: ["logistics"],
      }),
      deleteLogisticsOption: build.mutation<
        DeleteLogisticsOptionApiResponse,
        DeleteLogisticsOptionApiArg
      >({
        query: (queryArg) => ({
          url: `/logistics-options/${encodeURIComponent(String(queryArg.optionId))}`,
          method: "DELETE",
          params: {
            version: queryArg.version,
          },
        }),
        invalidatesTags: ["logistics"],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.body,
          params: {
            kind: queryArg.kind,
          },
        }),
        invalidatesTags: ["media"],
      }),
      getMediaFile: build.query<GetMediaFileApiResponse, GetMediaFileApiArg>({
        query: (queryArg) => ({
          url: `/media/${encodeURIComponent(String(queryArg.mediaId))}/${encodeURIComponent(String(queryArg.fileName))}`,
        }),
        providesTags: ["media"],
      }),
      listNews: build.query<ListNewsApiResponse, ListNewsApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/news`,
          params: {
            offset: queryArg.offset,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["news"],
      }),
      createNewsItem: build.mutation<
        CreateNewsItemApiResponse,
        CreateNewsItemApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/news`,
          method: "POST",
          body: queryArg.newsItemCreate,
        }),
        invalidatesTags: ["news"],
      }),
      listNewsDrafts: build.query<
        ListNewsDraftsApiResponse,
        ListNewsDraftsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/news-drafts`,
          params: {
            offset: queryArg.offset,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["news"],
      }),
      getNewsItem: build.query<GetNewsItemApiResponse, GetNewsItemApiArg>({
        query: (queryArg) => ({
          url: `/news/${encodeURIComponent(String(queryArg.newsId))}`,
        }),
        providesTags: ["news"],
      }),
      updateNewsItem: build.mutation<
        UpdateNewsItemApiResponse,
        UpdateNewsItemApiArg
      >({
        query: (queryArg) => ({
          url: `/news/${encodeURIComponent(String(queryArg.newsId))}`,
          method: "PATCH",
          body: queryArg.newsItemUpdate,
        }),
        invalidatesTags: ["news"],
      }),
      deleteNewsItem: build.mutation<
        DeleteNewsItemApiResponse,
        DeleteNewsItemApiArg
      >({
        query: (queryArg) => ({
          url: `/news/${encodeURIComponent(String(queryArg.newsId))}`,
          method: "DELETE",
          params: {
            version: queryArg.version,
          },
        }),
        invalidatesTags: ["news"],
      }),
      requestPack: build.mutation<RequestPackApiResponse, RequestPackApiArg>({
        query: (queryArg) => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}/pack`,
          method: "POST",
        }),
        invalidatesTags: ["packs"],
      }),
      getPack: build.query<GetPackApiResponse, GetPackApiArg>({
        query: (queryArg) => ({
          url: `/packs/${encodeURIComponent(String(queryArg.packId))}`,
        }),
        providesTags: ["packs"],
      }),
      downloadPack: build.query<DownloadPackApiResponse, DownloadPackApiArg>({
        query: (queryArg) => ({
          url: `/packs/${encodeURIComponent(String(queryArg.packId))}/archive`,
        }),
        providesTags: ["packs"],
      }),
      getPaymentOptions: build.query<
        GetPaymentOptionsApiResponse,
        GetPaymentOptionsApiArg
      >({
        query: () => ({ url: `/payment-options` }),
        providesTags: ["payments"],
      }),
      payRegistration: build.mutation<
        PayRegistrationApiResponse,
        PayRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.registrationId))}/pay`,
          method: "POST",
        }),
        invalidatesTags: ["registrations"],
      }),
      recordExternalPayment: build.mutation<
        RecordExternalPaymentApiResponse,
        RecordExternalPaymentApiArg
      >({
        query: (queryArg) => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.registrationId))}/external-payment`,
          method: "POST",
          body: queryArg.externalPayment,
        }),
        invalidatesTags: ["registrations"],
      }),
      listPayments: build.query<ListPaymentsApiResponse, ListPaymentsApiArg>({
        query: (queryArg) => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.registrationId))}/payments`,
        }),
        providesTags: ["registrations"],
      }),
      createRegistration: build.mutation<
        CreateRegistrationApiResponse,
        CreateRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/registrations`,
          method: "POST",
          body: queryArg.registrationCreate,
        }),
        invalidatesTags: ["registrations"],
      }),
      listRegistrations: build.query<
        ListRegistrationsApiResponse,
        ListRegistrationsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/registrations`,
        }),
        providesTags: ["registrations"],
      }),
      getRegistrationCounts: build.query<
        GetRegistrationCountsApiResponse,
        GetRegistrationCountsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/registration-counts`,
        }),
        providesTags: ["registrations"],
      }),
      getRaceNumberAvailability: build.query<
        GetRaceNumberAvailabilityApiResponse,
        GetRaceNumberAvailabilityApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/race-numbers/${encodeURIComponent(String(queryArg.raceNumber))}`,
        }),
        providesTags: ["registrations"],
      }),
      listMyRegistrations: build.query<
        ListMyRegistrationsApiResponse,
        ListMyRegistrationsApiArg
      >({
        query: () => ({ url: `/me/registrations` }),
        providesTags: ["registrations"],
      }),
      getRegistration: build.query<
        GetRegistrationApiResponse,
        GetRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.registrationId))}`,
        }),
        providesTags: ["registrations"],
      }),
      correctRegistration: build.mutation<
        CorrectRegistrationApiResponse,
        CorrectRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.registrationId))}`,
          method: "PUT",
          body: queryArg.registrationCreate,
        }),
        invalidatesTags: ["registrations"],
      }),
      withdrawRegistration: build.mutation<
        WithdrawRegistrationApiResponse,
        WithdrawRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.registrationId))}/withdraw`,
          method: "POST",
        }),
        invalidatesTags: ["registrations", "competitors"],
      }),
      approveRegistration: build.mutation<
        ApproveRegistrationApiResponse,
        ApproveRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.registrationId))}/approve`,
          method: "POST",
          body: queryArg.approval,
        }),
        invalidatesTags: ["registrations"],
      }),
      rejectRegistration: build.mutation<
        RejectRegistrationApiResponse,
        RejectRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.registrationId))}/reject`,
          method: "POST",
          body: queryArg.rejection,
        }),
        invalidatesTags: ["registrations"],
      }),
      reopenRegistration: build.mutation<
        ReopenRegistrationApiResponse,
        ReopenRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/registrations/${encodeURIComponent(String(queryArg.registrationId))}/reopen`,
          method: "POST",
          body: queryArg.versionedUpdate,
        }),
        invalidatesTags: ["registrations", "competitors"],
      }),
      getReplay: build.query<GetReplayApiResponse, GetReplayApiArg>({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/replay`,
        }),
        providesTags: ["replay"],
      }),
      getReplayWindow: build.query<
        GetReplayWindowApiResponse,
        GetReplayWindowApiArg
      >({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/replay/window`,
          params: {
            fromS: queryArg.fromS,
            spanS: queryArg.spanS,
            alignedIds: queryArg.alignedIds,
          },
        }),
        providesTags: ["replay"],
      }),
      exportTrail: build.query<ExportTrailApiResponse, ExportTrailApiArg>({
        query: (queryArg) => ({
          url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}/trail/export`,
        }),
        providesTags: ["replay"],
      }),
      getStageResults: build.query<
        GetStageResultsApiResponse,
        GetStageResultsApiArg
      >({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/results`,
          params: {
            categoryId: queryArg.categoryId,
          },
        }),
        providesTags: ["results", "competitors", "stages"],
      }),
      getOverallResults: build.query<
        GetOverallResultsApiResponse,
        GetOverallResultsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/results`,
          params: {
            categoryId: queryArg.categoryId,
            throughStageId: queryArg.throughStageId,
          },
        }),
        providesTags: ["results", "competitors", "stages"],
      }),
      getEventProgress: build.query<
        GetEventProgressApiResponse,
        GetEventProgressApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/progress`,
        }),
        providesTags: ["results", "competitors", "stages"],
      }),
      getCompetitorResults: build.query<
        GetCompetitorResultsApiResponse,
        GetCompetitorResultsApiArg
      >({
        query: (queryArg) => ({
          url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}/results`,
        }),
        providesTags: ["results", "competitors", "stages"],
      }),
      listEventLeaders: build.query<
        ListEventLeadersApiResponse,
        ListEventLeadersApiArg
      >({
        query: () => ({ url: `/leaders` }),
        providesTags: ["results", "competitors", "stages", "events"],
      }),
      exportStageResults: build.query<
        ExportStageResultsApiResponse,
        ExportStageResultsApiArg
      >({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/results/export`,
          params: {
            format: queryArg.format,
            categoryId: queryArg.categoryId,
          },
        }),
        providesTags: ["results", "competitors", "stages"],
      }),
      exportOverallResults: build.query<
        ExportOverallResultsApiResponse,
        ExportOverallResultsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/results/export`,
          params: {
            format: queryArg.format,
            categoryId: queryArg.categoryId,
            throughStageId: queryArg.throughStageId,
          },
        }),
        providesTags: ["results", "competitors", "stages"],
      }),
      listRoutes: build.query<ListRoutesApiResponse, ListRoutesApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/routes`,
        }),
        providesTags: ["routes"],
      }),
      getRoute: build.query<GetRouteApiResponse, GetRouteApiArg>({
        query: (queryArg) => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}`,
        }),
        providesTags: ["routes"],
      }),
      updateRoute: build.mutation<UpdateRouteApiResponse, UpdateRouteApiArg>({
        query: (queryArg) => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}`,
          method: "PATCH",
          body: queryArg.routeUpdate,
        }),
        invalidatesTags: ["routes", "stages"],
      }),
      deleteRoute: build.mutation<DeleteRouteApiResponse, DeleteRouteApiArg>({
        query: (queryArg) => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}`,
          method: "DELETE",
          params: {
            version: queryArg.version,
          },
        }),
        invalidatesTags: ["routes", "stages", "console"],
      }),
      getRouteOverview: build.query<
        GetRouteOverviewApiResponse,
        GetRouteOverviewApiArg
      >({
        query: (queryArg) => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}/overview`,
        }),
        providesTags: ["routes"],
      }),
      previewRoute: build.mutation<PreviewRouteApiResponse, PreviewRouteApiArg>(
        {
          query: (queryArg) => ({
            url: `/routes/preview`,
            method: "POST",
            body: queryArg.routeSource,
          }),
          invalidatesTags: ["route-previews"],
        },
      ),
      replaceRoute: build.mutation<ReplaceRouteApiResponse, ReplaceRouteApiArg>(
        {
          query: (queryArg) => ({
            url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/route`,
            method: "PUT",
            body: queryArg.routeReplacement,
          }),
          invalidatesTags: ["routes", "stages", "console"],
        },
      ),
      listScheduleItems: build.query<
        ListScheduleItemsApiResponse,
        ListScheduleItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/schedule-items`,
        }),
        providesTags: ["schedule"],
      }),
      createScheduleItem: build.mutation<
        CreateScheduleItemApiResponse,
        CreateScheduleItemApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/schedule-items`,
          method: "POST",
          body: queryArg.scheduleItemCreate,
        }),
        invalidatesTags: ["schedule"],
      }),
      updateScheduleItem: build.mutation<
        UpdateScheduleItemApiResponse,
        UpdateScheduleItemApiArg
      >({
        query: (queryArg) => ({
          url: `/schedule-items/${encodeURIComponent(String(queryArg.itemId))}`,
          method: "PATCH",
          body: queryArg.scheduleItemUpdate,
        }),
        invalidatesTags: ["schedule"],
      }),
      deleteScheduleItem: build.mutation<
        DeleteScheduleItemApiResponse,
        DeleteScheduleItemApiArg
      >({
        query: (queryArg) => ({
          url: `/schedule-items/${encodeURIComponent(String(queryArg.itemId))}`,
          method: "DELETE",
          params: {
            version: queryArg.version,
          },
        }),
        invalidatesTags: ["schedule"],
      }),
      listSeries: build.query<ListSeriesApiResponse, ListSeriesApiArg>({
        query: () => ({ url: `/series` }),
        providesTags: ["series", "events"],
      }),
      createSeries: build.mutation<CreateSeriesApiResponse, CreateSeriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/series`,
            method: "POST",
            body: queryArg.seriesCreate,
          }),
          invalidatesTags: ["series"],
        },
      ),
      updateSeries: build.mutation<UpdateSeriesApiResponse, UpdateSeriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/series/${encodeURIComponent(String(queryArg.seriesId))}`,
            method: "PATCH",
            body: queryArg.seriesUpdate,
          }),
          invalidatesTags: ["series"],
        },
      ),
      deleteSeries: build.mutation<DeleteSeriesApiResponse, DeleteSeriesApiArg>(
        {
          query: (queryArg) => ({
            url: `/series/${encodeURIComponent(String(queryArg.seriesId))}`,
            method: "DELETE",
            params: {
              version: queryArg.version,
            },
          }),
          invalidatesTags: ["series"],
        },
      ),
      reportSos: build.mutation<ReportSosApiResponse, ReportSosApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/sos/${encodeURIComponent(String(queryArg.clientId))}`,
          method: "PUT",
          body: queryArg.sosReport,
        }),
        invalidatesTags: ["sos"],
      }),
      listActiveSosAlerts: build.query<
        ListActiveSosAlertsApiResponse,
        ListActiveSosAlertsApiArg
      >({
        query: () => ({ url: `/sos` }),
        providesTags: ["sos"],
      }),
      listEventSosAlerts: build.query<
        ListEventSosAlertsApiResponse,
        ListEventSosAlertsApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/sos`,
        }),
        providesTags: ["sos"],
      }),
      getSosAlert: build.query<GetSosAlertApiResponse, GetSosAlertApiArg>({
        query: (queryArg) => ({
          url: `/sos/${encodeURIComponent(String(queryArg.alertId))}`,
        }),
        providesTags: ["sos"],
      }),
      acknowledgeSosAlert: build.mutation<
        AcknowledgeSosAlertApiResponse,
        AcknowledgeSosAlertApiArg
      >({
        query: (queryArg) => ({
          url: `/sos/${encodeURIComponent(String(queryArg.alertId))}/acknowledge`,
          method: "POST",
        }),
        invalidatesTags: ["sos"],
      }),
      closeSosAlert: build.mutation<
        CloseSosAlertApiResponse,
        CloseSosAlertApiArg
      >({
        query: (queryArg) => ({
          url: `/sos/${encodeURIComponent(String(queryArg.alertId))}/close`,
          method: "POST",
        }),
        invalidatesTags: ["sos"],
      }),
      getSplits: build.query<GetSplitsApiResponse, GetSplitsApiArg>({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/splits`,
          params: {
            categoryId: queryArg.categoryId,
            splitIndex: queryArg.splitIndex,
          },
        }),
        providesTags: ["splits", "routes"],
      }),
      getWaypointReport: build.query<
        GetWaypointReportApiResponse,
        GetWaypointReportApiArg
      >({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/unvalidated-waypoints`,
        }),
        providesTags: ["splits", "timing", "routes"],
      }),
      getCompetitorProgress: build.query<
        GetCompetitorProgressApiResponse,
        GetCompetitorProgressApiArg
      >({
        query: (queryArg) => ({
          url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}/stage-progress`,
        }),
        providesTags: ["splits"],
      }),
      getFieldProgress: build.query<
        GetFieldProgressApiResponse,
        GetFieldProgressApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/stage-progress`,
        }),
        providesTags: ["splits"],
      }),
      listStages: build.query<ListStagesApiResponse, ListStagesApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/stages`,
        }),
        providesTags: ["stages", "routes"],
      }),
      createStage: build.mutation<CreateStageApiResponse, CreateStageApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/stages`,
          method: "POST",
          body: queryArg.stageCreate,
        }),
        invalidatesTags: ["stages"],
      }),
      getStage: build.query<GetStageApiResponse, GetStageApiArg>({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}`,
        }),
        providesTags: ["stages", "routes"],
      }),
      updateStage: build.mutation<UpdateStageApiResponse, UpdateStageApiArg>({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}`,
          method: "PATCH",
          body: queryArg.stageUpdate,
        }),
        invalidatesTags: ["stages"],
      }),
      deleteStage: build.mutation<DeleteStageApiResponse, DeleteStageApiArg>({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}`,
          method: "DELETE",
          params: {
            version: queryArg.version,
          },
        }),
        invalidatesTags: ["stages"],
      }),
      getStartList: build.query<GetStartListApiResponse, GetStartListApiArg>({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/start-list`,
        }),
        providesTags: ["start_lists", "competitors"],
      }),
      generateStartList: build.mutation<
        GenerateStartListApiResponse,
        GenerateStartListApiArg
      >({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/start-list`,
          method: "PUT",
          body: queryArg.startListCreate,
        }),
        invalidatesTags: ["start_lists"],
      }),
      setStartTime: build.mutation<SetStartTimeApiResponse, SetStartTimeApiArg>(
        {
          query: (queryArg) => ({
            url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/start-list/${encodeURIComponent(String(queryArg.competitorId))}`,
            method: "PUT",
            body: queryArg.startTimeWrite,
          }),
          invalidatesTags: ["start_lists"],
        },
      ),
      listStreams: build.query<ListStreamsApiResponse, ListStreamsApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/streams`,
        }),
        providesTags: ["streams", "stages"],
      }),
      createStream: build.mutation<CreateStreamApiResponse, CreateStreamApiArg>(
        {
          query: (queryArg) => ({
            url: `/events/${encodeURIComponent(String(queryArg.eventId))}/streams`,
            method: "POST",
            body: queryArg.streamCreate,
          }),
          invalidatesTags: ["streams"],
        },
      ),
      getStream: build.query<GetStreamApiResponse, GetStreamApiArg>({
        query: (queryArg) => ({
          url: `/streams/${encodeURIComponent(String(queryArg.streamId))}`,
        }),
        providesTags: ["streams"],
      }),
      updateStream: build.mutation<UpdateStreamApiResponse, UpdateStreamApiArg>(
        {
          query: (queryArg) => ({
            url: `/streams/${encodeURIComponent(String(queryArg.streamId))}`,
            method: "PATCH",
            body: queryArg.streamUpdate,
          }),
          invalidatesTags: ["streams"],
        },
      ),
      deleteStream: build.mutation<DeleteStreamApiResponse, DeleteStreamApiArg>(
        {
          query: (queryArg) => ({
            url: `/streams/${encodeURIComponent(String(queryArg.streamId))}`,
            method: "DELETE",
            params: {
              version: queryArg.version,
            },
          }),
          invalidatesTags: ["streams"],
        },
      ),
      getTimingSheet: build.query<
        GetTimingSheetApiResponse,
        GetTimingSheetApiArg
      >({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/times`,
        }),
        providesTags: ["timing", "competitors", "start_lists"],
      }),
      saveStageTime: build.mutation<
        SaveStageTimeApiResponse,
        SaveStageTimeApiArg
      >({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/times/${encodeURIComponent(String(queryArg.competitorId))}`,
          method: "PUT",
          body: queryArg.stageTimeWrite,
        }),
        invalidatesTags: ["timing", "results", "championship"],
      }),
      deleteStageTime: build.mutation<
        DeleteStageTimeApiResponse,
        DeleteStageTimeApiArg
      >({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/times/${encodeURIComponent(String(queryArg.competitorId))}`,
          method: "DELETE",
          params: {
            version: queryArg.version,
          },
        }),
        invalidatesTags: ["timing", "results", "championship"],
      }),
      importStageTimes: build.mutation<
        ImportStageTimesApiResponse,
        ImportStageTimesApiArg
      >({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/times/import`,
          method: "POST",
          body: queryArg.bodyImportStageTimes,
          params: {
            dryRun: queryArg.dryRun,
            checksum: queryArg.checksum,
          },
        }),
        invalidatesTags: ["timing", "results", "championship"],
      }),
      listPenalties: build.query<ListPenaltiesApiResponse, ListPenaltiesApiArg>(
        {
          query: (queryArg) => ({
            url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}/penalties`,
          }),
          providesTags: ["timing"],
        },
      ),
      createPenalty: build.mutation<
        CreatePenaltyApiResponse,
        CreatePenaltyApiArg
      >({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/penalties`,
          method: "POST",
          body: queryArg.penaltyCreate,
        }),
        invalidatesTags: ["timing", "results", "championship"],
      }),
      deletePenalty: build.mutation<
        DeletePenaltyApiResponse,
        DeletePenaltyApiArg
      >({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/penalties/${encodeURIComponent(String(queryArg.penaltyId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["timing", "results", "championship"],
      }),
      setStageStatus: build.mutation<
        SetStageStatusApiResponse,
        SetStageStatusApiArg
      >({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/status`,
          method: "PUT",
          body: queryArg.stageStatusWrite,
        }),
        invalidatesTags: ["timing", "results", "championship", "stages"],
      }),
      listTimingChanges: build.query<
        ListTimingChangesApiResponse,
        ListTimingChangesApiArg
      >({
        query: (queryArg) => ({
          url: `/stages/${encodeURIComponent(String(queryArg.stageId))}/changes`,
          params: {
            beforeId: queryArg.beforeId,
          },
        }),
        providesTags: ["timing"],
      }),
      listVehicleHealth: build.query<
        ListVehicleHealthApiResponse,
        ListVehicleHealthApiArg
      >({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/trackers`,
        }),
        providesTags: ["trackers", "splits", "results", "competitors"],
      }),
      getTracker: build.query<GetTrackerApiResponse, GetTrackerApiArg>({
        query: (queryArg) => ({
          url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}/tracker`,
        }),
        providesTags: ["trackers"],
      }),
      updateTracker: build.mutation<
        UpdateTrackerApiResponse,
        UpdateTrackerApiArg
      >({
        query: (queryArg) => ({
          url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}/tracker`,
          method: "PATCH",
          body: queryArg.trackerUpdate,
        }),
        invalidatesTags: ["trackers"],
      }),
      issueTrackerKey: build.mutation<
        IssueTrackerKeyApiResponse,
        IssueTrackerKeyApiArg
      >({
        query: (queryArg) => ({
          url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}/tracker-key`,
          method: "POST",
          body: queryArg.settings,
        }),
        invalidatesTags: ["trackers"],
      }),
      revokeTrackerKey: build.mutation<
        RevokeTrackerKeyApiResponse,
        RevokeTrackerKeyApiArg
      >({
        query: (queryArg) => ({
          url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}/tracker-key`,
          method: "DELETE",
        }),
        invalidatesTags: ["trackers"],
      }),
      uploadFixes: build.mutation<UploadFixesApiResponse, UploadFixesApiArg>({
        query: (queryArg) => ({
          url: `/events/${encodeURIComponent(String(queryArg.eventId))}/fixes`,
          method: "POST",
          body: queryArg.fixBatch,
        }),
        invalidatesTags: ["positions"],
      }),
      listPositions: build.query<ListPositionsApiResponse, ListPositionsApiArg>(
        {
          query: (queryArg) => ({
            url: `/events/${encodeURIComponent(String(queryArg.eventId))}/positions`,
          }),
          providesTags: ["positions"],
        },
      ),
      getTrail: build.query<GetTrailApiResponse, GetTrailApiArg>({
        query: (queryArg) => ({
          url: `/competitors/${encodeURIComponent(String(queryArg.competitorId))}/trail`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["positions"],
      }),
      listMyRaces: build.query<ListMyRacesApiResponse, ListMyRacesApiArg>({
        query: () => ({ url: `/me/races` }),
        providesTags: ["events", "competitors"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type RequestDeletionApiResponse =
  /** status 202 Successful Response */ UserRead;
export type RequestDeletionApiArg = void;
export type CancelDeletionApiResponse =
  /** status 200 Successful Response */ UserRead;
export type CancelDeletionApiArg = void;
export type GetMyPressRequestApiResponse =
  /** status 200 Successful Response */ OwnPressRequest;
export type GetMyPressRequestApiArg = void;
export type RequestPressAccessApiResponse =
  /** status 201 Successful Response */ PressRequestRead;
export type RequestPressAccessApiArg = {
  pressRequestCreate: PressRequestCreate;
};
export type ListPressRequestsApiResponse =
  /** status 200 Successful Response */ PressApplicant[];
export type ListPressRequestsApiArg = void;
export type GetPressCountsApiResponse =
  /** status 200 Successful Response */ PressCounts;
export type GetPressCountsApiArg = void;
export type ApprovePressRequestApiResponse = unknown;
export type ApprovePressRequestApiArg = {
  requestId: string;
  pressDecision: PressDecision;
};
export type RejectPressRequestApiResponse = unknown;
export type RejectPressRequestApiArg = {
  requestId: string;
  pressDecision: PressDecision;
};
export type RevokePressAccessApiResponse = unknown;
export type RevokePressAccessApiArg = {
  requestId: string;
  pressDecision: PressDecision;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse =
  /** status 200 Successful Response */ SessionRead;
export type VerifyCodeApiArg = {
  codeVerification: CodeVerification;
};
export type RefreshSessionApiResponse =
  /** status 200 Successful Response */ SessionRead;
export type RefreshSessionApiArg = {
  refreshRequest: RefreshRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = {
  refreshRequest: RefreshRequest;
};
export type GetMeApiResponse = /** status 200 Successful Response */ UserRead;
export type GetMeApiArg = void;
export type UpdateMeApiResponse =
  /** status 200 Successful Response */ UserRead;
export type UpdateMeApiArg = {
  userUpdate: UserUpdate;
};
export type GetBasemapApiResponse =
  /** status 200 Successful Response */ BasemapReadRead;
export type GetBasemapApiArg = void;
export type GetBasemapTileApiResponse =
  /** status 200 Successful Response */ Blob;
export type GetBasemapTileApiArg = {
  z: number;
  x: number;
  y: number;
};
export type ListCategoriesApiResponse =
  /** status 200 Successful Response */ CategoryRead[];
export type ListCategoriesApiArg = {
  eventId: string;
};
export type CreateCategoryApiResponse =
  /** status 201 Successful Response */ CategoryRead;
export type CreateCategoryApiArg = {
  eventId: string;
  categoryCreate: CategoryCreate;
};
export type UpdateCategoryApiResponse =
  /** status 200 Successful Response */ CategoryRead;
export type UpdateCategoryApiArg = {
  categoryId: string;
  categoryUpdate: CategoryUpdate;
};
export type DeleteCategoryApiResponse = unknown;
export type DeleteCategoryApiArg = {
  categoryId: string;
  /** Refused with 409 when stale. */
  version?: number | null;
};
export type GetPointsTableApiResponse =
  /** status 200 Successful Response */ PointsTableRead;
export type GetPointsTableApiArg = {
  eventId: string;
};
export type SavePointsTableApiResponse =
  /** status 200 Successful Response */ PointsTableRead;
export type SavePointsTableApiArg = {
  eventId: string;
  pointsTableWrite: PointsTableWrite;
};
export type GetSeriesStandingsApiResponse =
  /** status 200 Successful Response */ Standings;
export type GetSeriesStandingsApiArg = {
  seriesId: string;
};
export type GetEventStandingsApiResponse =
  /** status 200 Successful Response */ Standings;
export type GetEventStandingsApiArg = {
  eventId: string;
};
export type ExportStandingsApiResponse =
  /** status 200 Successful Response */ string;
export type ExportStandingsApiArg = {
  eventId: string;
  format: ExportFormat;
};
export type ListCompetitorsApiResponse =
  /** status 200 Successful Response */ CompetitorRead[];
export type ListCompetitorsApiArg = {
  eventId: string;
};
export type CreateCompetitorApiResponse =
  /** status 201 Successful Response */ CompetitorRead;
export type CreateCompetitorApiArg = {
  eventId: string;
  competitorCreate: CompetitorCreate;
};
export type GetCompetitorApiResponse =
  /** status 200 Successful Response */ CompetitorRead;
export type GetCompetitorApiArg = {
  competitorId: string;
};
export type UpdateCompetitorApiResponse =
  /** status 200 Successful Response */ CompetitorRead;
export type UpdateCompetitorApiArg = {
  competitorId: string;
  competitorUpdate: CompetitorUpdate;
};
export type DeleteCompetitorApiResponse = unknown;
export type DeleteCompetitorApiArg = {
  competitorId: string;
  /** Refused with 409 when stale. */
  version?: number | null;
};
export type ImportCompetitorsApiResponse =
  /** status 200 Successful Response */ EntryImportReport;
export type ImportCompetitorsApiArg = {
  eventId: string;
  dryRun?: boolean;
  bodyImportCompetitors: BodyImportCompetitors;
};
export type ExportCompetitorsApiResponse =
  /** status 200 Successful Response */ string;
export type ExportCompetitorsApiArg = {
  eventId: string;
};
export type ListWaitingCountsApiResponse =
  /** status 200 Successful Response */ WaitingCount[];
export type ListWaitingCountsApiArg = void;
export type GetConsoleSummaryApiResponse =
  /** status 200 Successful Response */ ConsoleSummary;
export type GetConsoleSummaryApiArg = {
  eventId: string;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type CheckReadinessApiResponse = unknown;
export type CheckReadinessApiArg = void;
export type ListEventsApiResponse =
  /** status 200 Successful Response */ EventSummary[];
export type ListEventsApiArg = void;
export type CreateEventApiResponse =
  /** status 201 Successful Response */ EventRead;
export type CreateEventApiArg = {
  eventCreate: EventCreate;
};
export type GetEventApiResponse =
  /** status 200 Successful Response */ EventRead;
export type GetEventApiArg = {
  eventId: string;
};
export type UpdateEventApiResponse =
  /** status 200 Successful Response */ EventRead;
export type UpdateEventApiArg = {
  eventId: string;
  eventUpdate: EventUpdate;
};
export type DeleteEventApiResponse = unknown;
export type DeleteEventApiArg = {
  eventId: string;
  /** Refused with 409 when stale. */
  version?: number | null;
};
export type ListPhotoAlbumsApiResponse =
  /** status 200 Successful Response */ PhotoAlbum[];
export type ListPhotoAlbumsApiArg = {
  eventId: string;
};
export type ListPhotosApiResponse =
  /** status 200 Successful Response */ PhotoPage;
export type ListPhotosApiArg = {
  eventId: string;
  stageId?: string | null;
  offset?: number;
  limit?: number;
};
export type CreatePhotoApiResponse =
  /** status 201 Successful Response */ PhotoRead;
export type CreatePhotoApiArg = {
  eventId: string;
  photoCreate: PhotoCreate;
};
export type GetPhotoApiResponse =
  /** status 200 Successful Response */ PhotoRead;
export type GetPhotoApiArg = {
  photoId: string;
};
export type UpdatePhotoApiResponse =
  /** status 200 Successful Response */ PhotoRead;
export type UpdatePhotoApiArg = {
  photoId: string;
  photoUpdate: PhotoUpdate;
};
export type DeletePhotoApiResponse = unknown;
export type DeletePhotoApiArg = {
  photoId: string;
  /** Refused with 409 when stale. */
  version?: number | null;
};
export type DownloadPhotoOriginalApiResponse = unknown;
export type DownloadPhotoOriginalApiArg = {
  photoId: string;
};
export type ListLogisticsOptionsApiResponse =
  /** status 200 Successful Response */ LogisticsOptionRead[];
export type ListLogisticsOptionsApiArg = {
  eventId: string;
};
export type CreateLogisticsOptionApiResponse =
  /** status 201 Successful Response */ LogisticsOptionRead;
export type CreateLogisticsOptionApiArg = {
  eventId: string;
  logisticsOptionCreate: LogisticsOptionCreate;
};
export type UpdateLogisticsOptionApiResponse =
  /** status 200 Successful Response */ LogisticsOptionRead;
export type UpdateLogisticsOptionApiArg = {
  optionId: string;
  logisticsOptionUpdate: LogisticsOptionUpdate;
};
export type DeleteLogisticsOptionApiResponse = unknown;
export type DeleteLogisticsOptionApiArg = {
  optionId: string;
  /** Refused with 409 when stale. */
  version?: number | null;
};
export type UploadMediaApiResponse =
  /** status 201 Successful Response */ MediaRead;
export type UploadMediaApiArg = {
  kind?: MediaKind | null;
  body: {
    file: Blob;
  };
};
export type GetMediaFileApiResponse = unknown;
export type GetMediaFileApiArg = {
  mediaId: string;
  fileName: PublicFile;
};
export type ListNewsApiResponse =
  /** status 200 Successful Response */ NewsPage;
export type ListNewsApiArg = {
  eventId: string;
  offset?: number;
  limit?: number;
};
export type CreateNewsItemApiResponse =
  /** status 201 Successful Response */ NewsItemRead;
export type CreateNewsItemApiArg = {
  eventId: string;
  newsItemCreate: NewsItemCreate;
};
export type ListNewsDraftsApiResponse =
  /** status 200 Successful Response */ NewsPage;
export type ListNewsDraftsApiArg = {
  eventId: string;
  offset?: number;
  limit?: number;
};
export type GetNewsItemApiResponse =
  /** status 200 Successful Response */ NewsItemRead;
export type GetNewsItemApiArg = {
  newsId: string;
};
export type UpdateNewsItemApiResponse =
  /** status 200 Successful Response */ NewsItemRead;
export type UpdateNewsItemApiArg = {
  newsId: string;
  newsItemUpdate: NewsItemUpdate;
};
export type DeleteNewsItemApiResponse = unknown;
export type DeleteNewsItemApiArg = {
  newsId: string;
  /** Refused with 409 when stale. */
  version?: number | null;
};
export type RequestPackApiResponse =
  | /** status 200 Successful Response */ PackRead
  | /** status 202 Accepted */ PackRead;
export type RequestPackApiArg = {
  routeId: string;
};
export type GetPackApiResponse = /** status 200 Successful Response */ PackRead;
export type GetPackApiArg = {
  packId: string;
};
export type DownloadPackApiResponse = unknown;
export type DownloadPackApiArg = {
  packId: string;
};
export type GetPaymentOptionsApiResponse =
  /** status 200 Successful Response */ PaymentOptions;
export type GetPaymentOptionsApiArg = void;
export type PayRegistrationApiResponse =
  /** status 200 Successful Response */ PaymentResult;
export type PayRegistrationApiArg = {
  registrationId: string;
};
export type RecordExternalPaymentApiResponse =
  /** status 200 Successful Response */ PaymentResult;
export type RecordExternalPaymentApiArg = {
  registrationId: string;
  externalPayment: ExternalPayment;
};
export type ListPaymentsApiResponse =
  /** status 200 Successful Response */ PaymentRead[];
export type ListPaymentsApiArg = {
  registrationId: string;
};
export type CreateRegistrationApiResponse =
  /** status 201 Successful Response */ RegistrationRead;
export type CreateRegistrationApiArg = {
  eventId: string;
  registrationCreate: RegistrationCreate;
};
export type ListRegistrationsApiResponse =
  /** status 200 Successful Response */ RegistrationSummary[];
export type ListRegistrationsApiArg = {
  eventId: string;
};
export type GetRegistrationCountsApiResponse =
  /** status 200 Successful Response */ RegistrationCounts;
export type GetRegistrationCountsApiArg = {
  eventId: string;
};
export type GetRaceNumberAvailabilityApiResponse =
  /** status 200 Successful Response */ RaceNumberAvailability;
export type GetRaceNumberAvailabilityApiArg = {
  raceNumber: number;
  eventId: string;
};
export type ListMyRegistrationsApiResponse =
  /** status 200 Successful Response */ RegistrationProgress[];
export type ListMyRegistrationsApiArg = void;
export type GetRegistrationApiResponse =
  /** status 200 Successful Response */ RegistrationRead;
export type GetRegistrationApiArg = {
  registrationId: string;
};
export type CorrectRegistrationApiResponse =
  /** status 200 Successful Response */ RegistrationRead;
export type CorrectRegistrationApiArg = {
  registrationId: string;
  registrationCreate: RegistrationCreate;
};
export type WithdrawRegistrationApiResponse =
  /** status 200 Successful Response */ RegistrationRead;
export type WithdrawRegistrationApiArg = {
  registrationId: string;
};
export type ApproveRegistrationApiResponse =
  /** status 200 Successful Response */ RegistrationRead;
export type ApproveRegistrationApiArg = {
  registrationId: string;
  approval: Approval;
};
export type RejectRegistrationApiResponse =
  /** status 200 Successful Response */ RegistrationRead;
export type RejectRegistrationApiArg = {
  registrationId: string;
  rejection: Rejection;
};
export type ReopenRegistrationApiResponse =
  /** status 200 Successful Response */ RegistrationRead;
export type ReopenRegistrationApiArg = {
  registrationId: string;
  versionedUpdate: VersionedUpdate;
};
export type GetReplayApiResponse = /** status 200 Successful Response */ Replay;
export type GetReplayApiArg = {
  stageId: string;
};
export type GetReplayWindowApiResponse =
  /** status 200 Successful Response */ ReplayWindow;
export type GetReplayWindowApiArg = {
  stageId: string;
  fromS: number;
  spanS: number;
  alignedIds?: string | null;
};
export type ExportTrailApiResponse = unknown;
export type ExportTrailApiArg = {
  competitorId: string;
};
export type GetStageResultsApiResponse =
  /** status 200 Successful Response */ ResultTable;
export type GetStageResultsApiArg = {
  stageId: string;
  categoryId?: string | null;
};
export type GetOverallResultsApiResponse =
  /** status 200 Successful Response */ ResultTable;
export type GetOverallResultsApiArg = {
  eventId: string;
  categoryId?: string | null;
  throughStageId?: string | null;
};
export type GetEventProgressApiResponse =
  /** status 200 Successful Response */ EventProgress;
export type GetEventProgressApiArg = {
  eventId: string;
};
export type GetCompetitorResultsApiResponse =
  /** status 200 Successful Response */ CompetitorResults;
export type GetCompetitorResultsApiArg = {
  competitorId: string;
};
export type ListEventLeadersApiResponse =
  /** status 200 Successful Response */ EventLeader[];
export type ListEventLeadersApiArg = void;
export type ExportStageResultsApiResponse =
  /** status 200 Successful Response */ string;
export type ExportStageResultsApiArg = {
  stageId: string;
  format: ExportFormat;
  categoryId?: string | null;
};
export type ExportOverallResultsApiResponse =
  /** status 200 Successful Response */ string;
export type ExportOverallResultsApiArg = {
  eventId: string;
  format: ExportFormat;
  categoryId?: string | null;
  throughStageId?: string | null;
};
export type ListRoutesApiResponse =
  /** status 200 Successful Response */ RouteSummary[];
export type ListRoutesApiArg = {
  eventId: string;
};
export type GetRouteApiResponse =
  /** status 200 Successful Response */ RouteRead;
export type GetRouteApiArg = {
  routeId: string;
};
export type UpdateRouteApiResponse =
  /** status 200 Successful Response */ RouteOverview;
export type UpdateRouteApiArg = {
  routeId: string;
  routeUpdate: RouteUpdate;
};
export type DeleteRouteApiResponse = unknown;
export type DeleteRouteApiArg = {
  routeId: string;
  version?: number | null;
};
export type GetRouteOverviewApiResponse =
  /** status 200 Successful Response */ RouteOverview;
export type GetRouteOverviewApiArg = {
  routeId: string;
};
export type PreviewRouteApiResponse =
  /** status 200 Successful Response */ RoutePreview;
export type PreviewRouteApiArg = {
  routeSource: RouteSource;
};
export type ReplaceRouteApiResponse =
  /** status 200 Successful Response */ RouteRead;
export type ReplaceRouteApiArg = {
  stageId: string;
  routeReplacement: RouteReplacement;
};
export type ListScheduleItemsApiResponse =
  /** status 200 Successful Response */ ScheduleItemRead[];
export type ListScheduleItemsApiArg = {
  eventId: string;
};
export type CreateScheduleItemApiResponse =
  /** status 201 Successful Response */ ScheduleItemRead;
export type CreateScheduleItemApiArg = {
  eventId: string;
  scheduleItemCreate: ScheduleItemCreate;
};
export type UpdateScheduleItemApiResponse =
  /** status 200 Successful Response */ ScheduleItemRead;
export type UpdateScheduleItemApiArg = {
  itemId: string;
  scheduleItemUpdate: ScheduleItemUpdate;
};
export type DeleteScheduleItemApiResponse = unknown;
export type DeleteScheduleItemApiArg = {
  itemId: string;
  /** Refused with 409 when stale. */
  version?: number | null;
};
export type ListSeriesApiResponse =
  /** status 200 Successful Response */ SeriesRead[];
export type ListSeriesApiArg = void;
export type CreateSeriesApiResponse =
  /** status 201 Successful Response */ SeriesRead;
export type CreateSeriesApiArg = {
  seriesCreate: SeriesCreate;
};
export type UpdateSeriesApiResponse =
  /** status 200 Successful Response */ SeriesRead;
export type UpdateSeriesApiArg = {
  seriesId: string;
  seriesUpdate: SeriesUpdate;
};
export type DeleteSeriesApiResponse = unknown;
export type DeleteSeriesApiArg = {
  seriesId: string;
  /** Refused with 409 when stale. */
  version?: number | null;
};
export type ReportSosApiResponse =
  /** status 200 Successful Response */ SosReceipt;
export type ReportSosApiArg = {
  eventId: string;
  clientId: string;
  sosReport: SosReport;
};
export type ListActiveSosAlertsApiResponse =
  /** status 200 Successful Response */ SosAlertRead[];
export type ListActiveSosAlertsApiArg = void;
export type ListEventSosAlertsApiResponse =
  /** status 200 Successful Response */ SosAlertRead[];
export type ListEventSosAlertsApiArg = {
  eventId: string;
};
export type GetSosAlertApiResponse =
  /** status 200 Successful Response */ SosAlertRead;
export type GetSosAlertApiArg = {
  alertId: string;
};
export type AcknowledgeSosAlertApiResponse =
  /** status 200 Successful Response */ SosReceipt;
export type AcknowledgeSosAlertApiArg = {
  alertId: string;
};
export type CloseSosAlertApiResponse =
  /** status 200 Successful Response */ SosReceipt;
export type CloseSosAlertApiArg = {
  alertId: string;
};
export type GetSplitsApiResponse =
  /** status 200 Successful Response */ SplitTable;
export type GetSplitsApiArg = {
  stageId: string;
  categoryId?: string | null;
  splitIndex?: number | null;
};
export type GetWaypointReportApiResponse =
  /** status 200 Successful Response */ WaypointReport;
export type GetWaypointReportApiArg = {
  stageId: string;
};
export type GetCompetitorProgressApiResponse =
  /** status 200 Successful Response */ CompetitorProgress;
export type GetCompetitorProgressApiArg = {
  competitorId: string;
};
export type GetFieldProgressApiResponse =
  /** status 200 Successful Response */ FieldProgress;
export type GetFieldProgressApiArg = {
  eventId: string;
};
export type ListStagesApiResponse =
  /** status 200 Successful Response */ StageRead[];
export type ListStagesApiArg = {
  eventId: string;
};
export type CreateStageApiResponse =
  /** status 201 Successful Response */ StageRead;
export type CreateStageApiArg = {
  eventId: string;
  stageCreate: StageCreate;
};
export type GetStageApiResponse =
  /** status 200 Successful Response */ StageRead;
export type GetStageApiArg = {
  stageId: string;
};
export type UpdateStageApiResponse =
  /** status 200 Successful Response */ StageRead;
export type UpdateStageApiArg = {
  stageId: string;
  stageUpdate: StageUpdate;
};
export type DeleteStageApiResponse = unknown;
export type DeleteStageApiArg = {
  stageId: string;
  /** Refused with 409 when stale. */
  version?: number | null;
};
export type GetStartListApiResponse =
  /** status 200 Successful Response */ StartListRead;
export type GetStartListApiArg = {
  stageId: string;
};
export type GenerateStartListApiResponse =
  /** status 200 Successful Response */ StartListRead;
export type GenerateStartListApiArg = {
  stageId: string;
  startListCreate: StartListCreate;
};
export type SetStartTimeApiResponse =
  /** status 200 Successful Response */ StartListRead;
export type SetStartTimeApiArg = {
  competitorId: string;
  stageId: string;
  startTimeWrite: StartTimeWrite;
};
export type ListStreamsApiResponse =
  /** status 200 Successful Response */ StreamRead[];
export type ListStreamsApiArg = {
  eventId: string;
};
export type CreateStreamApiResponse =
  /** status 201 Successful Response */ StreamRead;
export type CreateStreamApiArg = {
  eventId: string;
  streamCreate: StreamCreate;
};
export type GetStreamApiResponse =
  /** status 200 Successful Response */ StreamRead;
export type GetStreamApiArg = {
  streamId: string;
};
export type UpdateStreamApiResponse =
  /** status 200 Successful Response */ StreamRead;
export type UpdateStreamApiArg = {
  streamId: string;
  streamUpdate: StreamUpdate;
};
export type DeleteStreamApiResponse = unknown;
export type DeleteStreamApiArg = {
  streamId: string;
  /** Refused with 409 when stale. */
  version?: number | null;
};
export type GetTimingSheetApiResponse =
  /** status 200 Successful Response */ TimingSheet;
export type GetTimingSheetApiArg = {
  stageId: string;
};
export type SaveStageTimeApiResponse =
  /** status 200 Successful Response */ StageTimeRead;
export type SaveStageTimeApiArg = {
  competitorId: string;
  stageId: string;
  stageTimeWrite: StageTimeWrite;
};
export type DeleteStageTimeApiResponse = unknown;
export type DeleteStageTimeApiArg = {
  competitorId: string;
  stageId: string;
  version?: number | null;
};
export type ImportStageTimesApiResponse =
  /** status 200 Successful Response */ TimeImportReport;
export type ImportStageTimesApiArg = {
  stageId: string;
  dryRun?: boolean;
  checksum?: string | null;
  bodyImportStageTimes: BodyImportStageTimes;
};
export type ListPenaltiesApiResponse =
  /** status 200 Successful Response */ PenaltyRead[];
export type ListPenaltiesApiArg = {
  competitorId: string;
};
export type CreatePenaltyApiResponse =
  /** status 201 Successful Response */ PenaltyRead;
export type CreatePenaltyApiArg = {
  stageId: string;
  penaltyCreate: PenaltyCreate;
};
export type DeletePenaltyApiResponse = unknown;
export type DeletePenaltyApiArg = {
  penaltyId: string;
  stageId: string;
};
export type SetStageStatusApiResponse = unknown;
export type SetStageStatusApiArg = {
  stageId: string;
  stageStatusWrite: StageStatusWrite;
};
export type ListTimingChangesApiResponse =
  /** status 200 Successful Response */ TimingChangePage;
export type ListTimingChangesApiArg = {
  stageId: string;
  beforeId?: number | null;
};
export type ListVehicleHealthApiResponse =
  /** status 200 Successful Response */ VehicleHealth[];
export type ListVehicleHealthApiArg = {
  eventId: string;
};
export type GetTrackerApiResponse =
  /** status 200 Successful Response */ TrackerState;
export type GetTrackerApiArg = {
  competitorId: string;
};
export type UpdateTrackerApiResponse =
  /** status 200 Successful Response */ TrackerRead;
export type UpdateTrackerApiArg = {
  competitorId: string;
  trackerUpdate: TrackerUpdate;
};
export type IssueTrackerKeyApiResponse =
  /** status 201 Successful Response */ TrackerKey;
export type IssueTrackerKeyApiArg = {
  competitorId: string;
  settings: TrackerSettings | null;
};
export type RevokeTrackerKeyApiResponse = unknown;
export type RevokeTrackerKeyApiArg = {
  competitorId: string;
};
export type UploadFixesApiResponse =
  /** status 200 Successful Response */ FixAcknowledgement;
export type UploadFixesApiArg = {
  eventId: string;
  fixBatch: FixBatch;
};
export type ListPositionsApiResponse =
  /** status 200 Successful Response */ PositionFix[];
export type ListPositionsApiArg = {
  eventId: string;
};
export type GetTrailApiResponse =
  /** status 200 Successful Response */ TrailFix[];
export type GetTrailApiArg = {
  competitorId: string;
  from?: string | null;
  to?: string | null;
  limit?: number;
};
export type ListMyRacesApiResponse =
  /** status 200 Successful Response */ Race[];
export type ListMyRacesApiArg = void;
export type Role = "spectator" | "participant" | "press" | "organizer";
export type UserRead = {
  id: string;
  email: string;
  displayName: string;
  role: Role;
  pressApproved: boolean;
  deletionRequestedAt: string | null;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
  details?: {
    [key: string]: unknown;
  } | null;
};
export type PressStatus = "pending" | "approved" | "rejected" | "revoked";
export type PressRequestRead = {
  id: string;
  status: PressStatus;
  outlet: string;
  note: string;
  reason: string;
  requestedAt: string;
  version: number;
};
export type OwnPressRequest = {
  request: PressRequestRead | null;
};
export type PressRequestCreate = {
  outlet: string;
  note?: string;
};
export type PressApplicant = {
  id: string;
  status: PressStatus;
  outlet: string;
  note: string;
  reason: string;
  requestedAt: string;
  version: number;
  email: string;
  displayName: string;
};
export type PressCounts = {
  pending?: number;
  approved?: number;
};
export type PressDecision = {
  version?: number | null;
  reason?: string;
};
export type CodeRequest = {
  email: string;
};
export type SessionRead = {
  accessToken: string;
  refreshToken: string;
  user: UserRead;
};
export type CodeVerification = {
  email: string;
  code: string;
};
export type RefreshRequest = {
  refreshToken: string;
};
export type UserUpdate = {
  displayName: string;
};
export type BasemapSource = {
  minZoom: number;
  maxZoom: number;
  /** The side of every served tile, in pixels. */
  tileSize: number;
  attribution: string;
  /** Changes whenever the tiles may have changed. */
  version: string;
};
export type BasemapSourceRead = {
  minZoom: number;
  maxZoom: number;
  /** The side of every served tile, in pixels. */
  tileSize: number;
  attribution: string;
  /** Changes whenever the tiles may have changed. */
  version: string;
  /** The tile URL, relative to the API. */
  pathTemplate: string;
};
export type BasemapRead = {
  /** Null when the server has no basemap. */
  source: BasemapSource | null;
};
export type BasemapReadRead = {
  /** Null when the server has no basemap. */
  source: BasemapSourceRead | null;
};
export type CategoryRead = {
  id: string;
  eventId: string;
  name: string;
  colour: string;
  version: number;
};
export type CategoryCreate = {
  /** Chosen by the client to make a retry safe. */
  id?: string;
  name: string;
  colour: string;
};
export type CategoryUpdate = {
  version?: number | null;
  name?: string | null;
  colour?: string | null;
};
export type PointsPreset = "rally" | "marathon";
export type PointsPresetRead = {
  key: PointsPreset;
  points: number[];
};
export type PointsTableRead = {
  points: number[];
  /** 0 while the event uses the default table. */
  version: number;
  presets: PointsPresetRead[];
};
export type PointsTableWrite = {
  points: number[];
  version?: number | null;
};
export type EventStatus = "draft" | "upcoming" | "live" | "finished";
export type StandingsRound = {
  eventId: string;
  name: string;
  status: EventStatus;
};
export type RoundResult = {
  competitorId: string;
  rank: number | null;
  points: number;
};
export type ChampionshipStanding = {
  position: number;
  competitorName: string;
  competitorId: string;
  categoryId: string;
  raceNumber: number;
  points: number;
  winCount: number;
  /** Parallel to `Standings.rounds`. */
  rounds: (RoundResult | null)[];
  /** The person's competitor ids in every round. */
  entryIds: string[];
};
export type CategoryStandings = {
  name: string;
  colour: string;
  rows: ChampionshipStanding[];
};
export type Standings = {
  name: string;
  rounds: StandingsRound[];
  categories: CategoryStandings[];
};
export type ExportFormat = "csv" | "pdf";
export type CompetitorRead = {
  id: string;
  eventId: string;
  userId: string | null;
  raceNumber: number;
  name: string;
  categoryId: string;
  coDriverName: string;
  team: string;
  vehicle: string;
  nationality: string;
  photoMediaId: string | null;
  photoUrl: string | null;
  version: number;
};
export type CompetitorCreate = {
  /** Chosen by the client to make a retry safe. */
  id?: string;
  photoMediaId?: string | null;
  photoUrl?: string | null;
  userId?: string | null;
  raceNumber: number;
  name: string;
  categoryId: string;
  coDriverName?: string;
  team?: string;
  vehicle?: string;
  nationality?: string;
};
export type CompetitorUpdate = {
  version?: number | null;
  photoMediaId?: string | null;
  photoUrl?: string | null;
  raceNumber?: number | null;
  name?: string | null;
  categoryId?: string | null;
  coDriverName?: string | null;
  team?: string | null;
  vehicle?: string | null;
  nationality?: string | null;
};
export type EntryAction = "create" | "update" | "keep";
export type EntryChange = {
  row: number;
  action: EntryAction;
  raceNumber: number;
  name: string;
  previousName: string | null;
  changedFields: string[];
  categoryName: string;
  categoryColour: string;
};
export type ImportProblem = {
  cause: string;
  row: number | null;
  column: string | null;
  value: string | null;
};
export type EntryImportReport = {
  changes: EntryChange[];
  problems: ImportProblem[];
  newCategoryNames: string[];
  ignoredHeaders: string[];
};
export type BodyImportCompetitors = {
  file: Blob;
};
export type WaitingCount = {
  eventId: string;
  registrationCount: number;
};
export type ChecklistKey =
  | "categories"
  | "stages"
  | "routes"
  | "cover"
  | "info"
  | "rulebook"
  | "schedule"
  | "emergency_phone"
  | "registration"
  | "payment_instructions";
export type ChecklistItem = {
  key: ChecklistKey;
  isDone: boolean;
};
export type ConsoleSummary = {
  categoryCount: number;
  logisticsOptionCount: number;
  scheduleItemCount: number;
  stageCount: number;
  missingRouteCount: number;
  checklist: ChecklistItem[];
};
export type EventSeries = {
  id: string;
  name: string;
  round: number | null;
  roundCount: number;
};
export type StageStatus = "provisional" | "final" | "cancelled";
export type StageRead = {
  id: string;
  eventId: string;
  number: number;
  name: string;
  date: string;
  status: StageStatus;
  routeId: string | null;
  lengthKm: number | null;
  version: number;
};
export type EventSummary = {
  id: string;
  name: string;
  location: string;
  startDate: string;
  endDate: string;
  timeZone: string;
  status: EventStatus;
  registrationOpen: boolean;
  entryFee: number;
  currency: string;
  infoHtml: string;
  rulebookUrl: string | null;
  coverUrl: string | null;
  seriesId: string | null;
  series: EventSeries | null;
  stageCount: number;
  currentStage: StageRead | null;
  totalLengthKm: number;
  competitorCount: number;
  version: number;
};
export type EventRead = {
  id: string;
  name: string;
  location: string;
  startDate: string;
  endDate: string;
  timeZone: string;
  status: EventStatus;
  registrationOpen: boolean;
  entryFee: number;
  currency: string;
  infoHtml: string;
  rulebookUrl: string | null;
  coverUrl: string | null;
  seriesId: string | null;
  series: EventSeries | null;
  stageCount: number;
  currentStage: StageRead | null;
  totalLengthKm: number;
  competitorCount: number;
  version: number;
  liveAt: string | null;
  finishedAt: string | null;
  paymentInstructions: string;
  emergencyPhone: string | null;
  coverMediaId: string | null;
  rulebookMediaId: string | null;
};
export type EventCreate = {
  /** Chosen by the client to make a retry safe. */
  id?: string;
  rulebookMediaId?: string | null;
  rulebookUrl?: string | null;
  name: string;
  startDate: string;
  endDate: string;
  status?: EventStatus;
  seriesId?: string | null;
  location?: string;
  timeZone?: string;
  registrationOpen?: boolean;
  entryFee?: number;
  currency?: string;
  paymentInstructions?: string;
  emergencyPhone?: string | null;
  infoHtml?: string;
  coverMediaId?: string | null;
};
export type EventUpdate = {
  version?: number | null;
  rulebookMediaId?: string | null;
  rulebookUrl?: string | null;
  name?: string | null;
  startDate?: string | null;
  endDate?: string | null;
  status?: EventStatus | null;
  seriesId?: string | null;
  location?: string | null;
  timeZone?: string | null;
  registrationOpen?: boolean | null;
  entryFee?: number | null;
  currency?: string | null;
  paymentInstructions?: string | null;
  emergencyPhone?: string | null;
  infoHtml?: string | null;
  coverMediaId?: string | null;
};
export type PhotoAlbum = {
  stageId: string | null;
  photoCount: number;
};
export type PhotoRead = {
  id: string;
  eventId: string;
  stageId: string | null;
  caption: string;
  thumbUrl: string;
  imageUrl: string;
  width: number;
  height: number;
  originalFileName: string;
  originalSizeBytes: number;
  version: number;
};
export type PhotoPage = {
  totalCount: number;
  nextOffset: number | null;
  items: PhotoRead[];
};
export type PhotoCreate = {
  mediaId: string;
  stageId?: string | null;
  caption?: string;
};
export type PhotoUpdate = {
  version?: number | null;
  stageId?: string | null;
  caption?: string | null;
};
export type LogisticsOptionRead = {
  id: string;
  eventId: string;
  name: string;
  description: string;
  price: number;
  version: number;
};
export type LogisticsOptionCreate = {
  /** Chosen by the client to make a retry safe. */
  id?: string;
  name: string;
  description?: string;
  price?: number;
};
export type LogisticsOptionUpdate = {
  version?: number | null;
  name?: string | null;
  description?: string | null;
  price?: number | null;
};
export type MediaKind = "image" | "gpx" | "pdf";
export type MediaRead = {
  id: string;
  kind: MediaKind;
  contentType: string;
  sizeBytes: number;
  width: number | null;
  height: number | null;
  url: string | null;
  thumbUrl: string | null;
};
export type PublicFile = "thumbnail.jpg" | "image.jpg" | "document.pdf";
export type NewsItemSummary = {
  id: string;
  eventId: string;
  title: string;
  excerpt: string;
  coverUrl: string | null;
  coverThumbUrl: string | null;
  publishedAt: string | null;
  updatedAt: string;
};
export type NewsPage = {
  totalCount: number;
  nextOffset: number | null;
  items: NewsItemSummary[];
};
export type NewsItemRead = {
  id: string;
  eventId: string;
  title: string;
  excerpt: string;
  coverUrl: string | null;
  coverThumbUrl: string | null;
  publishedAt: string | null;
  updatedAt: string;
  bodyHtml: string;
  coverMediaId: string | null;
  version: number;
};
export type NewsItemCreate = {
  /** Chosen by the client to make a retry safe. */
  id?: string;
  coverMediaId?: string | null;
  coverUrl?: string | null;
  title: string;
  bodyHtml?: string;
  isPublished?: boolean;
};
export type NewsItemUpdate = {
  version?: number | null;
  coverMediaId?: string | null;
  coverUrl?: string | null;
  title?: string | null;
  bodyHtml?: string | null;
  isPublished?: boolean | null;
};
export type PackState = "building" | "ready" | "failed";
export type PackRead = {
  id: string;
  routeId: string;
  routeRevision: number;
  /** Empty when the server had no basemap. */
  basemapVersion: string;
  state: PackState;
  progress: number;
  /** The archive's URL, relative to the API. */
  url: string;
  sizeBytes: number | null;
  sha256: string | null;
  tileCount: number | null;
  tileSize: number | null;
  maxZoom: number | null;
  attribution: string | null;
  /** The route's release time while it is in the future. Until then the pack must stay on organizers' phones only. */
  restrictedUntil?: string | null;
};
export type PaymentOptions = {
  canPayInApp: boolean;
};
export type RegistrationStatus =
  "draft" | "submitted" | "paid" | "approved" | "rejected";
export type PaymentResult = {
  paymentId: string | null;
  status: RegistrationStatus;
};
export type ExternalPayment = {
  version?: number | null;
  reference?: string;
};
export type PaymentMethod = "gateway" | "external";
export type PaymentStatus = "pending" | "succeeded" | "failed";
export type PaymentRead = {
  id: string;
  method: PaymentMethod;
  status: PaymentStatus;
  amount: number;
  currency: string;
  reference: string;
  attemptedAt: string;
};
export type LogisticsItem = {
  id: string;
  name: string;
  price: number;
};
export type RegistrationRead = {
  id: string;
  eventId: string;
  status: RegistrationStatus;
  name: string;
  vehicle: string;
  categoryId: string;
  categoryName: string;
  categoryColour: string;
  requestedNumber: number | null;
  raceNumber: number | null;
  submittedAt: string;
  eventName: string;
  eventStartDate: string;
  eventEndDate: string;
  registrationOpen: boolean;
  paymentInstructions: string;
  competitorId: string | null;
  currency: string;
  entryFee: number;
  logisticsItems: LogisticsItem[];
  total: number;
  amountPaid: number;
  amountDue: number;
  paymentId: string | null;
  paidAt: string | null;
  decidedAt: string | null;
  rejectReason: string | null;
  version: number;
  userId: string;
  email: string;
  birthDate: string;
  nationality: string;
  licenceNo: string;
  bloodType: string;
  emergencyName: string;
  emergencyPhone: string;
  coDriverName: string;
  team: string;
  photoMediaId: string | null;
  photoUrl: string | null;
  vehicleMake: string;
  vehicleModel: string;
  plate: string;
  logisticsOptions: string[];
  suggestedNumber: number;
};
export type RegistrationCreate = {
  categoryId: string;
  name?: string | null;
  birthDate: string;
  nationality?: string;
  licenceNo: string;
  bloodType: "O+" | "O-" | "A+" | "A-" | "B+" | "B-" | "AB+" | "AB-" | "?";
  emergencyName: string;
  emergencyPhone: string;
  coDriverName?: string;
  team?: string;
  photoMediaId?: string | null;
  vehicleMake: string;
  vehicleModel: string;
  plate?: string;
  requestedNumber?: number | null;
  logisticsOptions?: string[];
};
export type RegistrationSummary = {
  id: string;
  eventId: string;
  status: RegistrationStatus;
  name: string;
  vehicle: string;
  categoryId: string;
  categoryName: string;
  categoryColour: string;
  requestedNumber: number | null;
  raceNumber: number | null;
  submittedAt: string;
};
export type RegistrationCounts = {
  draft?: number;
  submitted?: number;
  paid?: number;
  approved?: number;
  rejected?: number;
};
export type RaceNumberAvailability = {
  isTaken: boolean;
};
export type RegistrationProgress = {
  id: string;
  eventId: string;
  status: RegistrationStatus;
  name: string;
  vehicle: string;
  categoryId: string;
  categoryName: string;
  categoryColour: string;
  requestedNumber: number | null;
  raceNumber: number | null;
  submittedAt: string;
  eventName: string;
  eventStartDate: string;
  eventEndDate: string;
  registrationOpen: boolean;
  paymentInstructions: string;
  competitorId: string | null;
  currency: string;
  entryFee: number;
  logisticsItems: LogisticsItem[];
  total: number;
  amountPaid: number;
  amountDue: number;
  paymentId: string | null;
  paidAt: string | null;
  decidedAt: string | null;
  rejectReason: string | null;
  version: number;
};
export type Approval = {
  version?: number | null;
  raceNumber?: number | null;
};
export type Rejection = {
  version?: number | null;
  reason: string;
};
export type VersionedUpdate = {
  version?: number | null;
};
export type ReplayRun = {
  competitorId: string;
  durationS: number;
};
export type Replay = {
  startAt: string | null;
  durationS: number;
  runs: ReplayRun[];
};
export type ReplayTrack = {
  competitorId: string;
  timesS: number[];
  lats: number[];
  lngs: number[];
};
export type ReplayWindow = {
  stepS: number;
  tracks: ReplayTrack[];
};
export type ResultStatus = "finished" | "pending" | "dnf" | "dns" | "dsq";
export type ResultRow = {
  competitorId: string;
  raceNumber: number;
  name: string;
  vehicle: string;
  categoryId: string;
  colour: string;
  rank: number | null;
  status: ResultStatus;
  totalMs: number | null;
  penaltyMs: number;
  gapMs: number | null;
  /** Overall ranks gained since the previous stage. */
  rankChange: number | null;
};
export type ResultTable = {
  /** The stage shown, or the last one in an overall. */
  stageId: string | null;
  status: StageStatus;
  fractionDigits: number;
  /** Competitors still in the event and without a time. */
  missingCount: number;
  rows: ResultRow[];
};
export type StageProgress = {
  stageId: string;
  number: number;
  name: string;
  status: StageStatus;
  timeCount: number;
  missingCount: number;
};
export type EventProgress = {
  stages: StageProgress[];
};
export type CompetitorScore = {
  rank: number | null;
  status: ResultStatus;
  totalMs: number | null;
  penaltyMs: number;
  gapMs: number | null;
};
export type CompetitorStageResult = {
  rank: number | null;
  status: ResultStatus;
  totalMs: number | null;
  penaltyMs: number;
  gapMs: number | null;
  stageId: string;
  number: number;
  name: string;
  stageStatus: StageStatus;
  overallRank: number | null;
};
export type CompetitorResults = {
  /** Through the competitor's last stage with a time. */
  overall: CompetitorScore;
  fractionDigits: number;
  stages: CompetitorStageResult[];
};
export type EventLeader = {
  competitorId: string;
  raceNumber: number;
  name: string;
  vehicle: string;
  categoryId: string;
  colour: string;
  eventId: string;
  leadMs: number | null;
};
export type RoutePoint = {
  lat: number;
  lng: number;
};
export type RouteSummary = {
  id: string;
  stageId: string;
  version: number;
  revision: number;
  updatedAt: string;
  releaseAt: string | null;
  lengthKm: number;
  hasLine: boolean;
  waypointCount: number;
  isReleased: boolean;
  outline: RoutePoint[][];
};
export type WaypointType =
  | "standard"
  | "start"
  | "finish"
  | "visible"
  | "precise"
  | "masked"
  | "safety"
  | "navigation"
  | "eclipse"
  | "control"
  | "note";
export type WaypointGuidance =
  "always" | "within_open_radius" | "after_previous" | "never";
export type WaypointRead = {
  lat: number;
  lng: number;
  number: number;
  name: string;
  radiusM: number;
  openRadiusM: number | null;
  type: WaypointType;
  guidance: WaypointGuidance;
  alongM: number;
};
export type RouteRead = {
  id: string;
  stageId: string;
  version: number;
  revision: number;
  updatedAt: string;
  releaseAt: string | null;
  lengthKm: number;
  hasLine: boolean;
  waypointCount: number;
  points: RoutePoint[];
  segmentStartIndexes: number[];
  waypoints: WaypointRead[];
};
export type RouteOverview = {
  id: string;
  stageId: string;
  version: number;
  revision: number;
  updatedAt: string;
  releaseAt: string | null;
  lengthKm: number;
  hasLine: boolean;
  waypointCount: number;
  segments: RoutePoint[][];
  waypoints: WaypointRead[];
};
export type WaypointUpdate = {
  number: number;
  name?: string | null;
  radiusM?: number | null;
};
export type RouteUpdate = {
  releaseAt?: string | null;
  waypoints?: WaypointUpdate[];
  version?: number | null;
};
export type TrackRead = {
  index: number;
  name: string;
  lengthKm: number;
};
export type WaypointWarningsRead = {
  unmatchedZoneStarts: number[];
  unmatchedZoneEnds: number[];
  overlappingRadii: number[];
};
export type ImportedRoute = {
  lengthKm: number;
  hasLine: boolean;
  segments: RoutePoint[][];
  waypoints: WaypointRead[];
  distantWaypointCount: number;
  warnings: WaypointWarningsRead;
};
export type RoutePreview = {
  tracks: TrackRead[];
  route: ImportedRoute | null;
};
export type RouteSource = {
  mediaId: string;
  trackIndex?: number | null;
};
export type RouteReplacement = {
  releaseAt?: string | null;
  waypoints?: WaypointUpdate[];
  version?: number | null;
  mediaId: string;
  trackIndex?: number | null;
};
export type ScheduleItemRead = {
  id: string;
  eventId: string;
  day: string;
  startTime: string;
  title: string;
  location: string;
  version: number;
};
export type ScheduleItemCreate = {
  /** Chosen by the client to make a retry safe. */
  id?: string;
  day: string;
  startTime: string;
  title: string;
  location?: string;
};
export type ScheduleItemUpdate = {
  version?: number | null;
  day?: string | null;
  startTime?: string | null;
  title?: string | null;
  location?: string | null;
};
export type SeriesRead = {
  id: string;
  name: string;
  roundCount: number;
  version: number;
};
export type SeriesCreate = {
  /** Chosen by the client to make a retry safe. */
  id?: string;
  name: string;
};
export type SeriesUpdate = {
  version?: number | null;
  name?: string | null;
};
export type SosStatus = "open" | "acknowledged" | "closed" | "cancelled";
export type SosReceipt = {
  status: SosStatus;
};
export type SosKind = "medical" | "mechanical" | "unspecified";
export type SosPosition = {
  lat: number;
  lng: number;
  accuracyM?: number | null;
  recordedAt: string;
};
export type SosReport = {
  kind: SosKind;
  raisedAt?: string | null;
  position?: SosPosition | null;
  isCancelled?: boolean;
};
export type NearbyVehicle = {
  competitorId: string;
  raceNumber: number;
  name: string;
  categoryColour: string;
  lat: number;
  lng: number;
  distanceM: number;
  recordedAt: string;
};
export type MedicalDetails = {
  bloodType: string;
  emergencyName: string;
  emergencyPhone: string;
};
export type SosAlertRead = {
  id: string;
  eventId: string;
  eventName: string;
  timeZone: string;
  competitorId: string;
  raceNumber: number;
  name: string;
  vehicle: string;
  categoryColour: string;
  kind: SosKind;
  status: SosStatus;
  raisedAt: string;
  receivedAt: string;
  acknowledgedAt: string | null;
  endedAt: string | null;
  position: SosPosition | null;
  nearestVehicles: NearbyVehicle[];
  medical: MedicalDetails | null;
};
export type SplitPoint = {
  name: string;
  distanceKm: number;
};
export type SplitRow = {
  competitorId: string;
  raceNumber: number;
  name: string;
  vehicle: string;
  categoryId: string;
  colour: string;
  rank: number;
  splitIndex: number;
  elapsedMs: number;
  gapMs: number;
};
export type SplitTable = {
  points: SplitPoint[];
  rows: SplitRow[];
};
export type WaypointOutcome = "missed" | "no_data";
export type UnvalidatedWaypoint = {
  id: string;
  outcome: WaypointOutcome;
  competitorId: string;
  raceNumber: number;
  competitorName: string;
  colour: string;
  waypointNumber: number;
  waypointName: string;
  lat: number;
  lng: number;
  radiusM: number;
  distanceKm: number;
  nearestM: number | null;
  nearestAt: string | null;
  penaltyMs: number | null;
};
export type WaypointReport = {
  missedCount: number;
  noDataCount: number;
  rows: UnvalidatedWaypoint[];
};
export type RunPhase = "not_started" | "on_stage" | "finished";
export type StageDistance = {
  stageNumber: number;
  phase: RunPhase;
  distanceKm: number;
  lengthKm: number;
};
export type CompetitorProgress = {
  progress: StageDistance | null;
};
export type FieldProgress = {
  onStageCount: number;
  competitorCount: number;
};
export type StageCreate = {
  /** Chosen by the client to make a retry safe. */
  id?: string;
  number: number;
  name: string;
  date: string;
};
export type StageUpdate = {
  version?: number | null;
  number?: number | null;
  name?: string | null;
  date?: string | null;
};
export type StartListRow = {
  competitorId: string;
  raceNumber: number;
  name: string;
  vehicle: string;
  categoryId: string;
  colour: string;
  startAt: string;
};
export type StartListRead = {
  version: number;
  timeZone: string;
  rows: StartListRow[];
};
export type StartOrder = "previous_stage" | "race_number";
export type StartListCreate = {
  order: StartOrder;
  /** On the stage's date, in the event's time zone. */
  firstStartTime: string;
  /** 0 is a mass start. */
  intervalS: number;
  isGroupedByCategory?: boolean;
  version?: number | null;
};
export type StartTimeWrite = {
  /** Local time; null removes the competitor. */
  startTime: string | null;
  /** The version of the start list. */
  version?: number | null;
};
export type StreamRead = {
  id: string;
  eventId: string;
  stageId: string | null;
  title: string;
  hlsUrl: string;
  isLive: boolean;
  posterMediaId: string | null;
  posterUrl: string | null;
  version: number;
};
export type StreamCreate = {
  /** Chosen by the client to make a retry safe. */
  id?: string;
  title: string;
  hlsUrl: string;
  stageId?: string | null;
  isLive?: boolean;
  posterMediaId?: string | null;
};
export type StreamUpdate = {
  version?: number | null;
  title?: string | null;
  hlsUrl?: string | null;
  stageId?: string | null;
  isLive?: boolean | null;
  posterMediaId?: string | null;
};
export type TimeStatus = "finished" | "dnf" | "dns" | "dsq";
export type TimingSheetRow = {
  competitorId: string;
  raceNumber: number;
  name: string;
  categoryId: string;
  colour: string;
  startAt: string | null;
  /** Out of the overall result since an earlier stage. */
  hasRetired: boolean;
  status: TimeStatus | null;
  timeMs: number | null;
  penaltyMs: number;
  version: number;
  authorName: string | null;
};
export type TimingSheet = {
  stageId: string;
  eventId: string;
  number: number;
  name: string;
  status: StageStatus;
  version: number;
  timeZone: string;
  rows: TimingSheetRow[];
};
export type StageTimeRead = {
  id: string;
  stageId: string;
  competitorId: string;
  status: TimeStatus;
  timeMs: number | null;
  penaltyMs: number;
  version: number;
};
export type StageTimeWrite = {
  status?: TimeStatus;
  timeMs?: number | null;
  /** The total of all penalty items. Omit it to keep them. */
  penaltyMs?: number | null;
  /** The version that the author saw; 0 if there was no time. */
  version?: number | null;
};
export type TimeValue = {
  status: TimeStatus;
  timeMs: number | null;
  penaltyMs: number;
};
export type TimeImportChange = {
  row: number;
  competitorId: string;
  raceNumber: number;
  name: string;
  old: TimeValue | null;
  new: TimeValue;
};
export type TimeImportReport = {
  changes: TimeImportChange[];
  problems: ImportProblem[];
  unchangedCount: number;
  skippedCount: number;
  ignoredHeaders: string[];
  /** Identifies `changes`; send it with the real import. */
  checksum: string;
};
export type BodyImportStageTimes = {
  file: Blob;
};
export type PenaltyRead = {
  id: string;
  stageId: string;
  competitorId: string;
  durationMs: number;
  reason: string;
  createdAt: string;
};
export type PenaltyCreate = {
  /** Chosen by the client to make a retry safe. */
  id?: string | null;
  competitorId: string;
  /** Negative for a time credit. */
  durationMs: number;
  reason: string;
};
export type StageStatusWrite = {
  status: StageStatus;
  version?: number | null;
};
export type ChangeKind = "time" | "penalty" | "stage_status";
export type TimingChangeRead = {
  id: number;
  kind: ChangeKind;
  raceNumber: number | null;
  competitorName: string | null;
  colour: string | null;
  oldMs: number | null;
  newMs: number | null;
  oldStatus: TimeStatus | null;
  newStatus: TimeStatus | null;
  oldStageStatus: StageStatus | null;
  newStageStatus: StageStatus | null;
  reason: string;
  isImported: boolean;
  authorName: string | null;
  createdAt: string;
};
export type TimingChangePage = {
  items: TimingChangeRead[];
  nextBeforeId: number | null;
};
export type VehicleStatus =
  | "stopped"
  | "no_signal"
  | "off_route"
  | "moving"
  | "not_started"
  | "retired"
  | "finished";
export type PositionFix = {
  competitorId: string;
  eventId: string;
  lat: number;
  lng: number;
  speedKmh: number | null;
  heading: number | null;
  recordedAt: string;
  accuracyM: number;
  reportingIntervalS: number | null;
};
export type VehicleHealth = {
  competitorId: string;
  status: VehicleStatus;
  position: PositionFix | null;
  batteryPercent: number | null;
  distanceKm: number | null;
  stoppedAt: string | null;
  routeOffsetM: number | null;
  hasTrackerKey: boolean;
};
export type SpeedUnit = "knots" | "mps" | "kmh" | "mph";
export type TrackerRead = {
  speedUnit: SpeedUnit;
  reportingIntervalS: number;
  issuedAt: string;
  lastContactAt: string | null;
  version: number;
};
export type TrackerState = {
  tracker: TrackerRead | null;
};
export type TrackerUpdate = {
  speedUnit?: SpeedUnit | null;
  reportingIntervalS?: number | null;
  version?: number | null;
};
export type TrackerKey = {
  key: string;
  osmandUrl: string;
  owntracksUrl: string;
};
export type TrackerSettings = {
  speedUnit?: SpeedUnit;
  reportingIntervalS?: number;
};
export type RefusalReason =
  "malformed" | "inaccurate" | "in_future" | "event_not_live";
export type RefusedFix = {
  index: number;
  recordedAt: string | null;
  reason: RefusalReason;
};
export type FixAcknowledgement = {
  lastAcceptedAt: string | null;
  refused: RefusedFix[];
  isEventLive: boolean;
};
export type FixInput = {
  lat: number;
  lng: number;
  recordedAt: string;
  accuracyM?: number | null;
  speedKmh?: number | null;
  heading?: number | null;
};
export type FixBatch = {
  fixes: (FixInput | null)[];
  batteryPercent?: number | null;
};
export type TrailFix = {
  competitorId: string;
  eventId: string;
  lat: number;
  lng: number;
  speedKmh: number | null;
  heading: number | null;
  recordedAt: string;
  accuracyM: number;
};
export type Race = {
  eventId: string;
  eventName: string;
  eventStatus: EventStatus;
  startDate: string;
  endDate: string;
  emergencyPhone: string | null;
  competitorId: string;
  raceNumber: number;
  competitorName: string;
  categoryId: string;
  categoryName: string;
  categoryColour: string;
};
export const {
  useRequestDeletionMutation,
  useCancelDeletionMutation,
  useGetMyPressRequestQuery,
  useLazyGetMyPressRequestQuery,
  useRequestPressAccessMutation,
  useListPressRequestsQuery,
  useLazyListPressRequestsQuery,
  useGetPressCountsQuery,
  useLazyGetPressCountsQuery,
  useApprovePressRequestMutation,
  useRejectPressRequestMutation,
  useRevokePressAccessMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useRefreshSessionMutation,
  useSignOutMutation,
  useGetMeQuery,
  useLazyGetMeQuery,
  useUpdateMeMutation,
  useGetBasemapQuery,
  useLazyGetBasemapQuery,
  useGetBasemapTileQuery,
  useLazyGetBasemapTileQuery,
  useListCategoriesQuery,
  useLazyListCategoriesQuery,
  useCreateCategoryMutation,
  useUpdateCategoryMutation,
  useDeleteCategoryMutation,
  useGetPointsTableQuery,
  useLazyGetPointsTableQuery,
  useSavePointsTableMutation,
  useGetSeriesStandingsQuery,
  useLazyGetSeriesStandingsQuery,
  useGetEventStandingsQuery,
  useLazyGetEventStandingsQuery,
  useExportStandingsQuery,
  useLazyExportStandingsQuery,
  useListCompetitorsQuery,
  useLazyListCompetitorsQuery,
  useCreateCompetitorMutation,
  useGetCompetitorQuery,
  useLazyGetCompetitorQuery,
  useUpdateCompetitorMutation,
  useDeleteCompetitorMutation,
  useImportCompetitorsMutation,
  useExportCompetitorsQuery,
  useLazyExportCompetitorsQuery,
  useListWaitingCountsQuery,
  useLazyListWaitingCountsQuery,
  useGetConsoleSummaryQuery,
  useLazyGetConsoleSummaryQuery,
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
  useCheckReadinessQuery,
  useLazyCheckReadinessQuery,
  useListEventsQuery,
  useLazyListEventsQuery,
  useCreateEventMutation,
  useGetEventQuery,
  useLazyGetEventQuery,
  useUpdateEventMutation,
  useDeleteEventMutation,
  useListPhotoAlbumsQuery,
  useLazyListPhotoAlbumsQuery,
  useListPhotosQuery,
  useLazyListPhotosQuery,
  useCreatePhotoMutation,
  useGetPhotoQuery,
  useLazyGetPhotoQuery,
  useUpdatePhotoMutation,
  useDeletePhotoMutation,
  useDownloadPhotoOriginalQuery,
  useLazyDownloadPhotoOriginalQuery,
  useListLogisticsOptionsQuery,
  useLazyListLogisticsOptionsQuery,
  useCreateLogisticsOptionMutation,
  useUpdateLogisticsOptionMutation,
  useDeleteLogisticsOptionMutation,
  useUploadMediaMutation,
  useGetMediaFileQuery,
  useLazyGetMediaFileQuery,
  useListNewsQuery,
  useLazyListNewsQuery,
  useCreateNewsItemMutation,
  useListNewsDraftsQuery,
  useLazyListNewsDraftsQuery,
  useGetNewsItemQuery,
  useLazyGetNewsItemQuery,
  useUpdateNewsItemMutation,
  useDeleteNewsItemMutation,
  useRequestPackMutation,
  useGetPackQuery,
  useLazyGetPackQuery,
  useDownloadPackQuery,
  useLazyDownloadPackQuery,
  useGetPaymentOptionsQuery,
  useLazyGetPaymentOptionsQuery,
  usePayRegistrationMutation,
  useRecordExternalPaymentMutation,
  useListPaymentsQuery,
  useLazyListPaymentsQuery,
  useCreateRegistrationMutation,
  useListRegistrationsQuery,
  useLazyListRegistrationsQuery,
  useGetRegistrationCountsQuery,
  useLazyGetRegistrationCountsQuery,
  useGetRaceNumberAvailabilityQuery,
  useLazyGetRaceNumberAvailabilityQuery,
  useListMyRegistrationsQuery,
  useLazyListMyRegistrationsQuery,
  useGetRegistrationQuery,
  useLazyGetRegistrationQuery,
  useCorrectRegistrationMutation,
  useWithdrawRegistrationMutation,
  useApproveRegistrationMutation,
  useRejectRegistrationMutation,
  useReopenRegistrationMutation,
  useGetReplayQuery,
  useLazyGetReplayQuery,
  useGetReplayWindowQuery,
  useLazyGetReplayWindowQuery,
  useExportTrailQuery,
  useLazyExportTrailQuery,
  useGetStageResultsQuery,
  useLazyGetStageResultsQuery,
  useGetOverallResultsQuery,
  useLazyGetOverallResultsQuery,
  useGetEventProgressQuery,
  useLazyGetEventProgressQuery,
  useGetCompetitorResultsQuery,
  useLazyGetCompetitorResultsQuery,
  useListEventLeadersQuery,
  useLazyListEventLeadersQuery,
  useExportStageResultsQuery,
  useLazyExportStageResultsQuery,
  useExportOverallResultsQuery,
  useLazyExportOverallResultsQuery,
  useListRoutesQuery,
  useLazyListRoutesQuery,
  useGetRouteQuery,
  useLazyGetRouteQuery,
  useUpdateRouteMutation,
  useDeleteRouteMutation,
  useGetRouteOverviewQuery,
  useLazyGetRouteOverviewQuery,
  usePreviewRouteMutation,
  useReplaceRouteMutation,
  useListScheduleItemsQuery,
  useLazyListScheduleItemsQuery,
  useCreateScheduleItemMutation,
  useUpdateScheduleItemMutation,
  useDeleteScheduleItemMutation,
  useListSeriesQuery,
  useLazyListSeriesQuery,
  useCreateSeriesMutation,
  useUpdateSeriesMutation,
  useDeleteSeriesMutation,
  useReportSosMutation,
  useListActiveSosAlertsQuery,
  useLazyListActiveSosAlertsQuery,
  useListEventSosAlertsQuery,
  useLazyListEventSosAlertsQuery,
  useGetSosAlertQuery,
  useLazyGetSosAlertQuery,
  useAcknowledgeSosAlertMutation,
  useCloseSosAlertMutation,
  useGetSplitsQuery,
  useLazyGetSplitsQuery,
  useGetWaypointReportQuery,
  useLazyGetWaypointReportQuery,
  useGetCompetitorProgressQuery,
  useLazyGetCompetitorProgressQuery,
  useGetFieldProgressQuery,
  useLazyGetFieldProgressQuery,
  useListStagesQuery,
  useLazyListStagesQuery,
  useCreateStageMutation,
  useGetStageQuery,
  useLazyGetStageQuery,
  useUpdateStageMutation,
  useDeleteStageMutation,
  useGetStartListQuery,
  useLazyGetStartListQuery,
  useGenerateStartListMutation,
  useSetStartTimeMutation,
  useListStreamsQuery,
  useLazyListStreamsQuery,
  useCreateStreamMutation,
  useGetStreamQuery,
  useLazyGetStreamQuery,
  useUpdateStreamMutation,
  useDeleteStreamMutation,
  useGetTimingSheetQuery,
  useLazyGetTimingSheetQuery,
  useSaveStageTimeMutation,
  useDeleteStageTimeMutation,
  useImportStageTimesMutation,
  useListPenaltiesQuery,
  useLazyListPenaltiesQuery,
  useCreatePenaltyMutation,
  useDeletePenaltyMutation,
  useSetStageStatusMutation,
  useListTimingChangesQuery,
  useLazyListTimingChangesQuery,
  useListVehicleHealthQuery,
  useLazyListVehicleHealthQuery,
  useGetTrackerQuery,
  useLazyGetTrackerQuery,
  useUpdateTrackerMutation,
  useIssueTrackerKeyMutation,
  useRevokeTrackerKeyMutation,
  useUploadFixesMutation,
  useListPositionsQuery,
  useLazyListPositionsQuery,
  useGetTrailQuery,
  useLazyGetTrailQuery,
  useListMyRacesQuery,
  useLazyListMyRacesQuery,
} = injectedRtkApi;
